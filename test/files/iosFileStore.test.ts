import { createIosFileStore } from '@/files/ios/iosFileStore';
import { getFileUrl, mountFileSystem } from '../support/expoFileSystemDouble';
import { MemoryFileSystem } from '../support/memoryFileSystem';

jest.mock('expo-file-system', () =>
  jest.requireActual('../support/expoFileSystemDouble'),
);
jest.mock('expo-file-system/legacy', () =>
  jest.requireActual('../support/expoFileSystemDouble'),
);

async function createFixture() {
  const fileSystem = new MemoryFileSystem();
  mountFileSystem(fileSystem);
  fileSystem.createDirectory('Camera').writeFile('a.jpg');
  Object.assign(fileSystem.createDirectory('Card'), {
    volumeId: 'card',
    freeBytes: 1,
  });

  const [source, card] = fileSystem.directories.map((directory) => ({
    uri: getFileUrl(directory),
    name: directory.name,
  }));
  const store = createIosFileStore(new Set([source.uri, card.uri]));
  return { store, source, card, file: await store.statFile(source, 'a.jpg') };
}

it('has no native move across volumes', async () => {
  const { store, file, card } = await createFixture();

  await expect(store.moveFile(file, card)).rejects.toMatchObject({
    code: 'move_unsupported',
  });
});

it('reports a full volume', async () => {
  const { store, file, card } = await createFixture();

  await expect(store.copyFile(file, card, 'b.jpg')).rejects.toMatchObject({
    code: 'storage_full',
  });
});

it('knows the free space of the internal volume only', async () => {
  const { store, source, card } = await createFixture();

  expect([
    await store.getFreeSpace(source),
    await store.getFreeSpace(card),
  ]).toEqual([64e9, null]);
});

it('reports a directory from an earlier launch as expired', async () => {
  const { source } = await createFixture();

  await expect(
    createIosFileStore(new Set()).requestAccess(source),
  ).rejects.toMatchObject({ code: 'access_expired' });
});
