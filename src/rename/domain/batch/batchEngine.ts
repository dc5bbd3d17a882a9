import { createMutex, type TaskControl } from '@/lib/task';
import type { Preview } from '../preview';
import { recoverBatch } from './recoverBatch';
import { runBatch } from './runBatch';
import type { BatchOutcome, BatchServices } from './types';
import { undoBatch } from './undoBatch';

/** The only entry point for operations that change files. */
export interface BatchEngine {
  runBatch(preview: Preview, control?: TaskControl): Promise<BatchOutcome>;
  undoBatch(batchId: string, control?: TaskControl): Promise<BatchOutcome>;
  /** Rejects when the batch cannot be verified yet. */
  recoverBatch(batchId: string): Promise<void>;
  /** Recovers what it can; a batch that cannot be verified stays pending. */
  recoverAllBatches(): Promise<void>;
}

export function createBatchEngine(services: BatchServices): BatchEngine {
  const { historyStore } = services;
  // Without mutual exclusion, recovery would take an active run for a crashed one.
  const runExclusively = createMutex();

  async function recoverAllBatches() {
    for (const batch of await historyStore.listBatches()) {
      // The failure stays visible as `batch.pendingOperation`.
      await recoverBatch(services, batch).catch(() => undefined);
    }
  }

  /** A batch recovered afterwards would claim the results of `operation`. */
  function runAfterRecovery(operation: () => Promise<BatchOutcome>) {
    return runExclusively(() => recoverAllBatches().then(operation));
  }

  return {
    runBatch: (preview, control = {}) =>
      runAfterRecovery(() => runBatch(services, preview, control)),
    undoBatch: (batchId, control = {}) =>
      runAfterRecovery(() => undoBatch(services, batchId, control)),
    recoverBatch: (batchId) =>
      runExclusively(async () =>
        recoverBatch(services, await historyStore.getBatch(batchId)),
      ),
    recoverAllBatches: () => runExclusively(recoverAllBatches),
  };
}
