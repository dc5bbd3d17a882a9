import { createBatchFixture } from '../batchFixture';
import { FAULT_KINDS, runWithFault } from './faultInjector';
import {
  assertHistoryMatchesStorage,
  assertNoContentLost,
  assertUndoRestores,
} from './invariants';

export const PLATFORMS = {
  'in-memory store': { platform: 'memory' },
  Android: { platform: 'android' },
  'Android 9': { platform: 'android', quirks: { throwsAfterRename: true } },
  'Android provider that replaces': {
    platform: 'android',
    quirks: { replacesTakenName: true },
  },
};

export const OPERATIONS = {
  Overwrite: { mode: 'overwrite' },
  Copy: { mode: 'copy' },
  Move: { mode: 'move' },
  'Move across volumes': { mode: 'move', isCrossVolume: true },
  'undo of Overwrite': { mode: 'overwrite', isUndo: true },
  'undo of Move': { mode: 'move', isUndo: true },
  'undo of Move across volumes': {
    mode: 'move',
    isCrossVolume: true,
    isUndo: true,
  },
};

/** Covers a conflict, a change of case, an unchanged name and files to leave alone. */
export const SWEEP_FILES = {
  files: [
    'IMG_20170113_145833.jpg',
    'VID_20170113_145833.jpg',
    '20190502_101112.JPG',
    '20200101_120000.mp4',
    'notes.txt',
  ],
  targetFiles: ['IMG_20170113_145833.jpg', '20170113_145833_1.jpg'],
};

async function runTrial(scenario, fault, recoveryFault) {
  const fixture = await createBatchFixture(scenario);
  const initialState = fixture.readState();
  const preview = await fixture.createPreview({ mode: scenario.mode });
  const completedRun =
    scenario.isUndo && (await fixture.engine.runBatch(preview));

  try {
    const hasFaulted = await runWithFault(fixture, fault, (engine) =>
      completedRun
        ? engine.undoBatch(completedRun.batchId)
        : engine.runBatch(preview),
    );
    assertNoContentLost(fixture, initialState);
    const needsRecovery = (await fixture.history.listBatches()).some(
      (batch) => batch.pendingOperation,
    );
    const hasRecoveryFaulted =
      needsRecovery &&
      (await runWithFault(fixture, recoveryFault, (engine) =>
        engine.recoverAllBatches(),
      ));
    assertNoContentLost(fixture, initialState);

    await fixture.launchApp().engine.recoverAllBatches();
    await assertHistoryMatchesStorage(fixture, initialState);
    await assertUndoRestores(fixture, initialState);
    return { hasFaulted, hasRecoveryFaulted };
  } catch (cause) {
    throw new Error(
      `${JSON.stringify({ scenario, fault, recoveryFault })}\n${cause.message}`,
      { cause },
    );
  } finally {
    await fixture.connection.closeAsync();
  }
}

/**
 * Fails every call of the scenario's operation in each of the three ways, and for
 * each of those every call of the recovery. Resolves to the number of faults.
 */
export async function sweepFaults(scenario) {
  let faultCount = 0;
  for (const kind of FAULT_KINDS) {
    let callNumber = 1;
    let recoveryCallNumber = 1;
    for (;;) {
      const recoveryKind =
        FAULT_KINDS[(callNumber + recoveryCallNumber) % FAULT_KINDS.length];
      const { hasFaulted, hasRecoveryFaulted } = await runTrial(
        scenario,
        { kind, callNumber },
        { kind: recoveryKind, callNumber: recoveryCallNumber },
      );
      if (!hasFaulted) break;

      faultCount += hasRecoveryFaulted ? 2 : 1;
      if (!hasRecoveryFaulted) callNumber += 1;
      recoveryCallNumber = hasRecoveryFaulted ? recoveryCallNumber + 1 : 1;
    }
  }
  return faultCount;
}
