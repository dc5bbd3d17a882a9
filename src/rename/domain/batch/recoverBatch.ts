import type { Batch, BatchStatus } from '@/history/types';
import { AppError } from '@/lib/appError';
import { createItemUpdate, createJob, createTransfer } from './job';
import { reconcileTransfers } from './reconcile';
import type { BatchServices } from './types';

function getRecoveredStatus(batch: Batch, successCount: number): BatchStatus {
  if (batch.pendingOperation === 'undo' && successCount === batch.countDone)
    return 'undone';
  return batch.status === 'running' ? 'cancelled' : batch.status;
}

/**
 * Sets a batch with a pending operation to what its directories show. Rejects,
 * and leaves the operation pending, while any item cannot be verified.
 */
export async function recoverBatch(
  { fileStore, historyStore }: BatchServices,
  batch: Batch,
): Promise<void> {
  const operation = batch.pendingOperation;
  if (!operation) return;

  const job = createJob(fileStore, batch, operation);
  const items = await historyStore.listItems(
    batch.id,
    operation === 'run' ? 'pending' : 'done',
  );
  const { outcomes, error } = await reconcileTransfers(
    job,
    items
      .filter((item) => item.error === null)
      .map((item) => ({ transfer: createTransfer(job, item), error: null })),
  );
  if (error) throw new AppError(error, `could not reconcile batch ${batch.id}`);

  const successCount = outcomes.filter(({ result }) => result).length;
  await historyStore.updateBatch(
    batch.id,
    outcomes.map((outcome) => createItemUpdate(job, outcome)),
    {
      status: getRecoveredStatus(batch, successCount),
      finishedAt: batch.finishedAt ?? Date.now(),
      stopError: batch.stopError,
      pendingOperation: null,
      needsReview: batch.needsReview,
    },
  );
}
