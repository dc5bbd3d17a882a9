import { AppError } from '@/lib/appError';
import { getErrorMessage } from '@/lib/errorMessages';
import { FLUSH_ITEM_COUNT } from '@/rename/domain/batch/journal';
import { createBatchFixture } from '../support/batchFixture';
import { createCameraNames } from '../support/cameraNames';

const OLD_NAME = 'IMG_20170113_145833.jpg';
const NEW_NAME = '20170113_145833.jpg';
const CONTENT = `content of ${OLD_NAME}`;

/** A `TaskControl` that calls `action` when `count` files are complete. */
function createTrigger(count, action) {
  return {
    onProgress: ({ completedCount }) => completedCount === count && action(),
  };
}

describe.each(['memory', 'android'])('on the %s store', (platform) => {
  const createFixture = (overrides = {}) =>
    createBatchFixture({ platform, files: [OLD_NAME], ...overrides });

  it.each([
    ['overwrite', false, { source: { [NEW_NAME]: CONTENT }, target: {} }],
    [
      'copy',
      false,
      { source: { [OLD_NAME]: CONTENT }, target: { [NEW_NAME]: CONTENT } },
    ],
    ['move', false, { source: {}, target: { [NEW_NAME]: CONTENT } }],
    ['move', true, { source: {}, target: { [NEW_NAME]: CONTENT } }],
  ])(
    'completes mode %s (isCrossVolume %s)',
    async (mode, isCrossVolume, expectedState) => {
      const fixture = await createFixture({ isCrossVolume });

      const { batchId } = await fixture.runBatch({ mode });

      expect(fixture.readState()).toEqual(expectedState);
      expect(await fixture.history.getBatch(batchId)).toMatchObject({
        status: 'completed',
        countDone: 1,
        undoable: mode !== 'copy',
      });
    },
  );

  it('renames when the target of a Move is the source', async () => {
    const fixture = await createFixture();
    fixture.source.freeBytes = 0;

    await fixture.runBatch({
      mode: 'move',
      targetDirectory: fixture.grantDirectory(fixture.source),
    });

    expect(fixture.source.listFileNames()).toEqual([NEW_NAME]);
  });

  it('changes only the letter case of a name', async () => {
    const fixture = await createFixture({ files: ['20190502_101112.JPG'] });

    await fixture.runBatch();

    expect(fixture.source.listFileNames()).toEqual(['20190502_101112.jpg']);
  });

  it.each([
    ['file_missing', 'overwrite', ({ source }) => source.removeFile(OLD_NAME)],
    [
      'file_changed',
      'overwrite',
      ({ source }) => source.writeFile(OLD_NAME, 'edited'),
    ],
    [
      'name_taken',
      'overwrite',
      ({ source }) => source.writeFile(NEW_NAME, CONTENT),
    ],
    ['name_taken', 'copy', ({ target }) => target.writeFile(NEW_NAME, CONTENT)],
    ['name_taken', 'move', ({ target }) => target.writeFile(NEW_NAME, CONTENT)],
  ])(
    'fails an item with %s in mode %s after a change since Preview',
    async (code, mode, changeStorage) => {
      const fixture = await createFixture();
      const preview = await fixture.createPreview({ mode });
      changeStorage(fixture);
      const expectedState = fixture.readState();

      const { batchId } = await fixture.engine.runBatch(preview);

      expect(await fixture.listErrors(batchId)).toEqual([code]);
      expect(fixture.readState()).toEqual(expectedState);
    },
  );

  it.each([
    ['overwrite', 'source', false],
    ['copy', 'target', false],
    ['move', 'target', false],
    ['move', 'target', true],
  ])(
    'keeps both files when a name is taken during mode %s (%s, isCrossVolume %s)',
    async (mode, role, isCrossVolume) => {
      const fixture = await createFixture({ isCrossVolume });
      const expectedState = fixture.readState();
      expectedState[role][NEW_NAME] = CONTENT;

      const { batchId } = await fixture.runBatch(
        { mode },
        createTrigger(0, () => fixture[role].writeFile(NEW_NAME, CONTENT)),
      );

      expect(await fixture.listErrors(batchId)).toEqual(['name_taken']);
      expect(fixture.readState()).toEqual(expectedState);
    },
  );

  it('keeps the original of a short copy', async () => {
    const fixture = await createFixture({ isCrossVolume: true });
    const initialState = fixture.readState();
    jest
      .spyOn(fixture.target, 'writeCopy')
      .mockImplementation((name) => fixture.target.writeFile(name, 'short'));

    const { batchId } = await fixture.runBatch({ mode: 'move' });

    expect(await fixture.listErrors(batchId)).toEqual(['copy_incomplete']);
    expect(fixture.readState()).toEqual(initialState);
  });

  it('keeps an original that is edited while it is copied', async () => {
    const fixture = await createFixture({ isCrossVolume: true });
    jest
      .spyOn(fixture.target, 'writeCopy')
      .mockImplementation((name, bytes) => {
        fixture.source.writeFile(OLD_NAME, 'edited');
        return fixture.target.writeFile(name, bytes);
      });

    await fixture.runBatch({ mode: 'move' });

    expect(fixture.readState()).toEqual({
      source: { [OLD_NAME]: 'edited' },
      target: {},
    });
  });

  it('removes the copy when the original cannot be deleted', async () => {
    const fixture = await createFixture({ isCrossVolume: true });
    const initialState = fixture.readState();
    jest.spyOn(fixture.source, 'removeFile').mockImplementation(() => {
      throw new Error('read-only volume');
    });

    const { batchId } = await fixture.runBatch({ mode: 'move' });

    expect(await fixture.listErrors(batchId)).toEqual(['delete_failed']);
    expect(fixture.readState()).toEqual(initialState);
  });

  it('refuses to start with too little space', async () => {
    const fixture = await createFixture();
    fixture.target.freeBytes = 10;

    const message = await fixture
      .runBatch({ mode: 'copy' })
      .catch(getErrorMessage);

    expect(message).toBe('Not enough space: 34 B needed, 10 B free.');
    expect(await fixture.history.listBatches()).toEqual([]);
  });

  it('stops once, without partial files, when the volume fills', async () => {
    const fixture = await createFixture({ files: createCameraNames(40) });
    const fillVolume = () => (fixture.target.freeBytes = 5);

    const { batchId } = await fixture.runBatch(
      { mode: 'copy' },
      createTrigger(20, fillVolume),
    );

    const batch = await fixture.history.getBatch(batchId);
    expect(batch).toMatchObject({
      status: 'failed',
      stopError: 'storage_full',
      countFailed: 0,
    });
    expect(fixture.target.listFileNames()).toHaveLength(batch.countDone);
  });

  it('stops once when the card is removed, and matches it after it returns', async () => {
    const fixture = await createFixture({
      files: createCameraNames(300),
      quirks: { inaccessibleCode: 'ERR_NOT_FOUND' },
    });
    const removeCard = () => (fixture.source.isAccessible = false);

    const { batchId, stopError } = await fixture.runBatch(
      {},
      createTrigger(150, removeCard),
    );
    fixture.source.isAccessible = true;
    await fixture.engine.recoverAllBatches();

    const items = await fixture.history.listItems(batchId, 'all');
    const recordedNames = items.map((item) =>
      item.status === 'done' ? item.newName : item.originalName,
    );
    expect(stopError).toBe('access_expired');
    expect(await fixture.listErrors(batchId)).toEqual([]);
    expect(fixture.source.listFileNames()).toEqual(recordedNames.sort());
  });

  it('finishes only the pending files after a cancel', async () => {
    const fixture = await createFixture({ files: createCameraNames(40) });
    const controller = new AbortController();
    const control = {
      ...createTrigger(1, () => controller.abort()),
      signal: controller.signal,
    };

    const { batchId } = await fixture.runBatch({}, control);

    expect(await fixture.history.getBatch(batchId)).toMatchObject({
      status: 'cancelled',
      countDone: 4,
      countSkipped: 36,
    });
  });
});

describe('when History cannot be written', () => {
  const writeError = new AppError('history_write_failed', 'injected');

  it('touches no file if the plan cannot be stored', async () => {
    const fixture = await createBatchFixture({ files: [OLD_NAME] });
    await fixture.connection.execAsync('PRAGMA query_only = ON');

    expect(await fixture.runBatch().catch(getErrorMessage)).toBe(
      'Could not save history',
    );
    expect(fixture.source.listFileNames()).toEqual([OLD_NAME]);
  });

  it('stops the run and keeps the renamed files undoable', async () => {
    const files = createCameraNames(FLUSH_ITEM_COUNT + 100);
    const fixture = await createBatchFixture({ files });
    jest
      .spyOn(fixture.history, 'updateBatch')
      .mockRejectedValueOnce(writeError);

    const { batchId } = await fixture.runBatch();
    const batch = await fixture.history.getBatch(batchId);
    await fixture.engine.undoBatch(batchId);

    expect(batch).toMatchObject({
      status: 'failed',
      stopError: 'history_write_failed',
      undoable: true,
    });
    expect(batch.countSkipped).toBeGreaterThan(0);
    expect(fixture.source.listFileNames()).toEqual(files);
  });
});
