import * as fc from 'fast-check';
import { createBatchFixture } from '../support/batchFixture';
import { FAULT_KINDS, runWithFault } from '../support/faults/faultInjector';
import { PLATFORMS } from '../support/faults/faultSweep';
import {
  assertNoContentLost,
  assertUndoRestores,
} from '../support/faults/invariants';
import { randomDirectories } from '../support/faults/randomDirectories';
import { getPropertyParameters } from '../support/propertyTests';

const TIMEOUT_MS = 600_000;

const step = fc.record({
  action: fc.constantFrom('run', 'run', 'undo'),
  options: fc.record({
    mode: fc.constantFrom('overwrite', 'overwrite', 'copy', 'move'),
    format: fc.constantFrom('short', 'long'),
    offsetSeconds: fc.constantFrom(0, 1, -1),
    keepOriginalName: fc.boolean(),
  }),
  cancelAfterCount: fc.option(fc.nat(4), { freq: 2 }),
  fault: fc.record({
    kind: fc.constantFrom(...FAULT_KINDS),
    callNumber: fc.integer({ min: 1, max: 40 }),
  }),
});

async function executeStep(
  fixture,
  { action, options, cancelAfterCount, fault },
) {
  const controller = new AbortController();
  const control = {
    signal: controller.signal,
    onProgress({ completedCount }) {
      if (completedCount === cancelAfterCount) controller.abort();
    },
  };

  await fixture.launchApp().engine.recoverAllBatches();
  if (action === 'run') {
    const preview = await fixture.createPreview(options);
    await runWithFault(fixture, fault, (engine) =>
      engine.runBatch(preview, control),
    );
    return;
  }
  const batch = (await fixture.history.listBatches()).find(
    ({ undoable }) => undoable,
  );
  if (batch)
    await runWithFault(fixture, fault, (engine) =>
      engine.undoBatch(batch.id, control),
    );
}

it(
  'loses nothing and can undo everything after any sequence of run, cancel, crash and undo',
  () =>
    fc.assert(
      fc.asyncProperty(
        randomDirectories,
        fc.constantFrom(...Object.values(PLATFORMS)),
        fc.boolean(),
        fc.array(step, { minLength: 1, maxLength: 6 }),
        async (directories, platform, isCrossVolume, steps) => {
          const fixture = await createBatchFixture({
            ...directories,
            ...platform,
            isCrossVolume,
          });
          const initialState = fixture.readState();

          for (const nextStep of steps) {
            await executeStep(fixture, nextStep);
            assertNoContentLost(fixture, initialState);
          }
          await assertUndoRestores(fixture, initialState);
          await fixture.connection.closeAsync();
        },
      ),
      getPropertyParameters(300),
    ),
  TIMEOUT_MS,
);
