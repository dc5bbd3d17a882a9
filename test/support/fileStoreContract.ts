/**
 * The behaviour that every `FileStore` shares, independent of the test runner.
 *
 * Each case receives `{ expect, store, source, target, storage }`. `storage` changes
 * and inspects the directories without using the store, and `source` starts with
 * `a.jpg` ("alpha"), `b.jpg` ("bravo"), `c.txt` and the subdirectory `album.jpg`.
 */
export async function createContractFiles({ storage, source }) {
  await storage.writeFile(source, 'a.jpg', 'alpha');
  await storage.writeFile(source, 'b.jpg', 'bravo');
  await storage.writeFile(source, 'c.txt', 'charlie');
  await storage.createSubdirectory(source, 'album.jpg');
}

const INITIAL_CONTENT = {
  'a.jpg': 'alpha',
  'b.jpg': 'bravo',
  'c.txt': 'charlie',
};

async function getFirstFile({ store, source, target }) {
  await store.prepareDirectory(source);
  await store.prepareDirectory(target);
  return store.statFile(source, 'a.jpg');
}

function getRejectionCode(promise) {
  return promise.then(
    () => 'resolved',
    (error) => error.code,
  );
}

export const CONTRACT_CASES = {
  async 'lists accepted files and names every entry'({
    expect,
    store,
    source,
  }) {
    const listing = await store.listDirectory(
      source,
      (name) => name === 'a.jpg',
    );

    expect(listing).toMatchObject({
      files: [{ name: 'a.jpg', size: 5, directoryUri: source.uri }],
      fileCount: 3,
      canRename: true,
    });
    expect(listing.entryNames.sort()).toEqual([
      'a.jpg',
      'album.jpg',
      'b.jpg',
      'c.txt',
    ]);
  },

  async 'stats a missing file or a subdirectory as null'({
    expect,
    store,
    source,
  }) {
    await store.prepareDirectory(source);

    expect(await store.statFile(source, 'missing.jpg')).toBeNull();
    expect(await store.statFile(source, 'album.jpg')).toBeNull();
  },

  async 'stats the current size'({ expect, store, source, storage }) {
    await store.listDirectory(source, () => true);
    await storage.writeFile(source, 'a.jpg', 'longer content');

    expect((await store.statFile(source, 'a.jpg')).size).toBe(14);
  },

  async 'reads a range up to the end of the file'(context) {
    const bytes = await context.store.readRange(
      await getFirstFile(context),
      2,
      100,
    );

    context.expect(Buffer.from(bytes).toString()).toBe('pha');
  },

  async 'renames and keeps the modification time'(context) {
    const { expect, store, source, storage } = context;
    const file = await getFirstFile(context);
    const name = '2017 #1 100% é [x].jpg';

    const result = await store.renameFile(file, name);

    expect(result).toMatchObject({
      name,
      size: 5,
      modifiedAt: file.modifiedAt,
    });
    expect(await store.statFile(source, name)).toEqual(result);
    expect(await storage.readFiles(source)).toEqual({
      [name]: 'alpha',
      'b.jpg': 'bravo',
      'c.txt': 'charlie',
    });
  },

  async 'does not rename onto a file or a subdirectory'(context) {
    const { expect, store, source, storage } = context;
    const file = await getFirstFile(context);

    expect(await getRejectionCode(store.renameFile(file, 'b.jpg'))).toBe(
      'name_taken',
    );
    expect(await getRejectionCode(store.renameFile(file, 'album.jpg'))).toBe(
      'name_taken',
    );
    expect(await storage.readFiles(source)).toEqual(INITIAL_CONTENT);
  },

  async 'moves under the same name'(context) {
    const { expect, store, source, target, storage } = context;

    const result = await store.moveFile(await getFirstFile(context), target);

    expect(result).toMatchObject({ name: 'a.jpg', directoryUri: target.uri });
    expect(await storage.readFiles(target)).toEqual({ 'a.jpg': 'alpha' });
    expect(await store.statFile(source, 'a.jpg')).toBeNull();
  },

  async 'copies and leaves the original'(context) {
    const { expect, store, source, target, storage } = context;

    const result = await store.copyFile(
      await getFirstFile(context),
      target,
      'copy.part',
    );

    expect(result).toMatchObject({ name: 'copy.part', size: 5 });
    expect(await storage.readFiles(target)).toEqual({ 'copy.part': 'alpha' });
    expect(await storage.readFiles(source)).toEqual(INITIAL_CONTENT);
  },

  async 'does not move or copy onto a file'(context) {
    const { expect, store, target, storage } = context;
    await storage.writeFile(target, 'a.jpg', 'existing');
    const file = await getFirstFile(context);

    expect(await getRejectionCode(store.moveFile(file, target))).toBe(
      'name_taken',
    );
    expect(await getRejectionCode(store.copyFile(file, target, 'a.jpg'))).toBe(
      'name_taken',
    );
    expect(await storage.readFiles(target)).toEqual({ 'a.jpg': 'existing' });
  },

  async 'deletes one file'(context) {
    await context.store.deleteFile(await getFirstFile(context));

    context
      .expect(await context.storage.readFiles(context.source))
      .toEqual({ 'b.jpg': 'bravo', 'c.txt': 'charlie' });
  },

  async 'does not delete a directory that replaced the file'(context) {
    const { expect, store, source, storage } = context;
    const file = await getFirstFile(context);
    await storage.removeFile(source, 'a.jpg');
    await storage.createSubdirectory(source, 'a.jpg');

    await getRejectionCode(store.deleteFile(file));

    expect(
      (await store.listDirectory(source, () => false)).entryNames,
    ).toContain('a.jpg');
  },

  async 'reports a deleted file as missing'(context) {
    const file = await getFirstFile(context);
    await context.storage.removeFile(context.source, 'a.jpg');

    context
      .expect(await getRejectionCode(context.store.renameFile(file, 'x.jpg')))
      .toBe('file_missing');
  },

  async 'reports a lost directory as expired access'(context) {
    const { expect, store, source, storage } = context;
    const file = await getFirstFile(context);
    await storage.removeDirectory(source);

    const calls = [
      () => store.requestAccess(source),
      () => store.listDirectory(source, () => true),
      () => store.statFile(source, 'a.jpg'),
      () => store.readRange(file, 0, 1),
      () => store.renameFile(file, 'x.jpg'),
    ];
    for (const call of calls)
      expect(await getRejectionCode(call())).toBe('access_expired');
  },
};
