import { getNameKey } from '@/files/fileName';
import type { ItemUpdate } from '@/history/types';
import type { TaskControl } from '@/lib/task';
import { executeJob, prepareJob } from './executeJob';
import { createItemUpdate, createJob, createTransfer } from './job';
import { createJournal } from './journal';
import { readLaterChanges } from './laterBatches';
import { recoverBatch } from './recoverBatch';
import type { BatchOutcome, BatchServices, Transfer } from './types';

/** Restores the `done` items of a batch. Skipped items stay `done` for a retry. */
export async function undoBatch(
  services: BatchServices,
  batchId: string,
  control: TaskControl,
): Promise<BatchOutcome> {
  const { fileStore, historyStore } = services;
  await recoverBatch(services, await historyStore.getBatch(batchId));
  const batch = await historyStore.getBatch(batchId);
  if (!batch.undoable) return { batchId, stopError: null };

  const job = createJob(fileStore, batch, 'undo');
  const existingKeys = await prepareJob(job);
  const laterChanges = await readLaterChanges(historyStore, job);

  // Recovery inspects the `done` items without an error, so those must be exactly
  // the attempted ones before the first file is touched.
  const transfers: Transfer[] = [];
  const initialUpdates: ItemUpdate[] = [];
  for (const item of await historyStore.listItems(batchId, 'done')) {
    const transfer = createTransfer(job, item);
    const modifiedAt = await laterChanges.resolveModifiedAt(transfer);
    const hasNameCollision = existingKeys.has(getNameKey(transfer.fromName))
      ? 1
      : 0;
    const error = existingKeys.has(getNameKey(transfer.toName))
      ? 'name_taken'
      : null;
    if (!error) transfers.push({ ...transfer, modifiedAt, hasNameCollision });

    const isItemOutdated =
      item.error !== null ||
      modifiedAt !== item.modifiedAt ||
      hasNameCollision !== item.hasNameCollision;
    if (error || isItemOutdated) {
      const outcome = laterChanges.explainOutcome({
        transfer,
        result: null,
        error,
      });
      initialUpdates.push({
        ...createItemUpdate(job, outcome),
        modifiedAt,
        hasNameCollision,
      });
    }
  }
  const { status, finishedAt } = batch;
  await historyStore.updateBatch(batchId, initialUpdates, {
    status,
    finishedAt,
    stopError: null,
    pendingOperation: 'undo',
    needsReview: true,
  });

  const journal = createJournal(historyStore, job);
  const summary = await executeJob(
    job,
    transfers,
    existingKeys,
    {
      ...journal,
      addOutcome: (outcome) =>
        journal.addOutcome(laterChanges.explainOutcome(outcome)),
    },
    control,
  );
  return journal.finishBatch({
    status: journal.getSuccessCount() === batch.countDone ? 'undone' : status,
    finishedAt,
    stopError: summary.stopError,
    pendingOperation: summary.hasUncertainTransfers ? 'undo' : null,
    needsReview: false,
  });
}
