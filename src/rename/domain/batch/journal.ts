import type { BatchState, HistoryStore, ItemUpdate } from '@/history/types';
import { getErrorCode } from '@/lib/appError';
import { createItemUpdate } from './job';
import type { BatchOutcome, Job, TransferOutcome } from './types';

export const FLUSH_ITEM_COUNT = 1000;
const FLUSH_INTERVAL_MS = 2000;

/**
 * Writes outcomes to History in groups. Recovery needs only the stored plan, so
 * a crash that discards a group loses nothing.
 */
export interface Journal {
  addOutcome(outcome: TransferOutcome): void;
  getSuccessCount(): number;
  flushIfDue(): Promise<void>;
  /** Stores the remaining outcomes together with `state`. Never rejects. */
  finishBatch(state: BatchState): Promise<BatchOutcome>;
}

export function createJournal(historyStore: HistoryStore, job: Job): Journal {
  const { batchId } = job;
  let unsavedUpdates: ItemUpdate[] = [];
  let lastFlushAt = Date.now();
  let successCount = 0;

  async function flushUpdates(state?: BatchState) {
    const updates = unsavedUpdates;
    unsavedUpdates = [];
    lastFlushAt = Date.now();
    try {
      await historyStore.updateBatch(batchId, updates, state);
    } catch (error) {
      unsavedUpdates = updates.concat(unsavedUpdates);
      throw error;
    }
  }

  return {
    addOutcome(outcome) {
      if (outcome.result) successCount += 1;
      unsavedUpdates.push(createItemUpdate(job, outcome));
    },
    getSuccessCount: () => successCount,
    async flushIfDue() {
      if (
        unsavedUpdates.length >= FLUSH_ITEM_COUNT ||
        Date.now() - lastFlushAt >= FLUSH_INTERVAL_MS
      ) {
        await flushUpdates();
      }
    },
    async finishBatch(state) {
      try {
        await flushUpdates(state);
        return { batchId, stopError: state.stopError };
      } catch (error) {
        const stopError = getErrorCode(error);
        const status = job.operation === 'run' ? 'failed' : state.status;
        // If this fails too, the operation stays pending and recovery rebuilds it.
        await flushUpdates({ ...state, status, stopError }).catch(
          () => undefined,
        );
        return { batchId, stopError };
      }
    },
  };
}
