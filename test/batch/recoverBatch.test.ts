import { createBatchFixture } from '../support/batchFixture';
import { runWithFault } from '../support/faults/faultInjector';

const OLD_NAME = 'IMG_20170113_145833.jpg';
const NEW_NAME = '20170113_145833.jpg';
const INSERT_BATCH_CALL_NUMBER = 5;

async function crashMoveBeforeFirstFile(fixture) {
  const preview = await fixture.createPreview({ mode: 'move' });
  await runWithFault(
    fixture,
    { kind: 'crash', callNumber: INSERT_BATCH_CALL_NUMBER },
    (engine) => engine.runBatch(preview),
  );
}

let fixture;
beforeEach(async () => {
  fixture = await createBatchFixture({ files: [OLD_NAME] });
});

it('ends a crashed run as cancelled and in need of review', async () => {
  await crashMoveBeforeFirstFile(fixture);

  await fixture.engine.recoverAllBatches();

  expect(await fixture.history.listBatches()).toMatchObject([
    { status: 'cancelled', needsReview: true },
  ]);
});

it('waits while a directory cannot be read', async () => {
  await crashMoveBeforeFirstFile(fixture);
  fixture.target.isAccessible = false;

  await fixture.engine.recoverAllBatches();

  expect(await fixture.history.listBatches()).toMatchObject([
    { pendingOperation: 'run' },
  ]);
});

it('does not take a different file of equal size for a copy', async () => {
  await crashMoveBeforeFirstFile(fixture);
  fixture.target.writeFile(
    NEW_NAME,
    fixture.source.findFile(OLD_NAME).bytes.toReversed(),
  );
  const expectedState = fixture.readState();

  await fixture.engine.recoverAllBatches();

  expect(fixture.readState()).toEqual(expectedState);
});

it('does not take an earlier backup in the target for the moved file', async () => {
  fixture.target.writeFile(OLD_NAME);
  await crashMoveBeforeFirstFile(fixture);
  fixture.source.removeFile(OLD_NAME);

  await fixture.engine.recoverAllBatches();

  expect(fixture.target.listFileNames()).toEqual([OLD_NAME]);
});

it('restores a temporary name while the target is unreadable', async () => {
  fixture.target.writeFile(OLD_NAME);

  await fixture.runBatch(
    { mode: 'move' },
    { onProgress: () => (fixture.target.isAccessible = false) },
  );

  expect(fixture.source.listFileNames()).toEqual([OLD_NAME]);
});
