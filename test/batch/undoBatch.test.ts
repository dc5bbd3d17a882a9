import { createBatchFixture } from '../support/batchFixture';

const OLD_NAME = 'DSC_0001.JPG';
const NEW_NAME = '20190502_101112_DSC_0001.jpg';
const files = [{ name: OLD_NAME, exif: '2019:05:02 10:11:12' }];

describe.each(['memory', 'android'])('on the %s store', (platform) => {
  async function createRenamedFixture(options = {}) {
    const fixture = await createBatchFixture({
      platform,
      files,
      isCrossVolume: true,
    });
    const { batchId } = await fixture.runBatch(options);
    async function undoAndListErrors() {
      await fixture.engine.undoBatch(batchId);
      return fixture.listErrors(batchId);
    }
    return { ...fixture, batchId, undoAndListErrors };
  }

  it.each(['overwrite', 'move'])('marks an undone %s batch', async (mode) => {
    const { engine, history, batchId } = await createRenamedFixture({ mode });

    await engine.undoBatch(batchId);

    expect(await history.getBatch(batchId)).toMatchObject({
      status: 'undone',
      countUndone: 1,
      undoable: false,
    });
  });

  it('leaves the copies of a Copy batch', async () => {
    const { engine, target, batchId } = await createRenamedFixture({
      mode: 'copy',
    });

    await engine.undoBatch(batchId);

    expect(target.listFileNames()).toEqual([NEW_NAME]);
  });

  it.each([
    [
      'original_name_taken',
      'overwrite',
      ({ source }) => source.writeFile(OLD_NAME, 'new photo'),
    ],
    [
      'original_name_taken',
      'move',
      ({ source }) => source.writeFile(OLD_NAME, 'new photo'),
    ],
    [
      'different_file',
      'overwrite',
      ({ source }) => source.writeFile(NEW_NAME, 'other photo'),
    ],
    ['file_missing', 'move', ({ target }) => target.removeFile(NEW_NAME)],
  ])(
    'reports %s for mode %s and changes nothing',
    async (code, mode, changeStorage) => {
      const fixture = await createRenamedFixture({ mode });
      changeStorage(fixture);
      const expectedState = fixture.readState();

      expect(await fixture.undoAndListErrors()).toEqual([code]);
      expect(fixture.readState()).toEqual(expectedState);
    },
  );

  it('restores a skipped item on a retry', async () => {
    const { source, undoAndListErrors } = await createRenamedFixture();
    source.writeFile(OLD_NAME, 'new photo');
    await undoAndListErrors();
    source.removeFile(OLD_NAME);

    expect(await undoAndListErrors()).toEqual([]);
    expect(source.listFileNames()).toEqual([OLD_NAME]);
  });

  it('accepts a FAT time that shifted with the device zone', async () => {
    const { source, undoAndListErrors } = await createRenamedFixture();
    source.findFile(NEW_NAME).modifiedAt += 3_600_000;

    expect(await undoAndListErrors()).toEqual([]);
  });

  it('reports that a later batch must be undone first', async () => {
    const { runBatch, undoAndListErrors } = await createRenamedFixture();
    await runBatch({ format: 'long' });

    expect(await undoAndListErrors()).toEqual(['later_batch_pending']);
  });

  it('succeeds after a later Move was undone by copying', async () => {
    const { engine, source, runBatch, undoAndListErrors } =
      await createRenamedFixture();
    await engine.undoBatch((await runBatch({ mode: 'move' })).batchId);

    expect(await undoAndListErrors()).toEqual([]);
    expect(source.listFileNames()).toEqual([OLD_NAME]);
  });
});
