import { getNameKey } from '@/files/fileName';
import type { BatchItem, BatchStatus } from '@/history/types';
import { InsufficientSpaceError } from '@/lib/appError';
import type { TaskControl } from '@/lib/task';
import type { PlanRow } from '@/rename/types';
import { isInPlaceRename, isRunnable } from '../planRules';
import type { Preview } from '../preview';
import { executeJob, prepareJob, type JobSummary } from './executeJob';
import { createJob, createTransfer } from './job';
import { createJournal } from './journal';
import type { BatchOutcome, BatchServices, Job, Transfer } from './types';

function createItem(
  row: PlanRow,
  itemIndex: number,
  id: string,
  existingKeys: Set<string>,
): BatchItem {
  // Failing these before the plan is stored keeps recovery from mistaking the
  // existing file for a result of this batch.
  const isNameTaken =
    isRunnable(row.status) && existingKeys.has(getNameKey(row.newName ?? ''));
  return {
    id,
    itemIndex,
    originalUri: row.file.uri,
    originalName: row.file.name,
    newUri: null,
    newName: row.newName,
    dateUsed: row.dateUsed,
    dateSource: row.sourceDate?.source ?? 'none',
    status: isNameTaken ? 'failed' : row.status,
    error: isNameTaken ? 'name_taken' : null,
    size: row.file.size,
    modifiedAt: row.file.modifiedAt,
    hasNameCollision: existingKeys.has(getNameKey(row.file.name)) ? 1 : 0,
  };
}

async function assertFreeSpace(job: Job, transfers: readonly Transfer[]) {
  const requiredBytes = transfers.reduce((sum, { size }) => sum + size, 0);
  const freeBytes = await job.fileStore.getFreeSpace(job.toDirectory);
  if (freeBytes !== null && freeBytes < requiredBytes) {
    throw new InsufficientSpaceError(requiredBytes, freeBytes);
  }
}

function getFinalStatus(
  summary: JobSummary,
  successCount: number,
): BatchStatus {
  if (summary.stopError) return 'failed';
  if (summary.unstartedCount > 0) return 'cancelled';
  return successCount > 0 ? 'completed' : 'failed';
}

/** Executes exactly the rows of `preview`. Rejects only before any file is touched. */
export async function runBatch(
  { fileStore, historyStore, createId }: BatchServices,
  { rows, sourceDirectory, options }: Preview,
  control: TaskControl,
): Promise<BatchOutcome> {
  const batch = {
    id: createId(),
    startedAt: Date.now(),
    sourceDirectory,
    options,
  };
  const job = createJob(fileStore, batch, 'run');
  const existingKeys = await prepareJob(job);
  const items = rows.map((row, index) =>
    createItem(row, index, createId(), existingKeys),
  );
  const transfers = items
    .filter((item) => isRunnable(item.status))
    .map((item) => createTransfer(job, item));

  if (!isInPlaceRename(sourceDirectory, options))
    await assertFreeSpace(job, transfers);
  await historyStore.insertBatch(batch, items);

  const journal = createJournal(historyStore, job);
  const summary = await executeJob(
    job,
    transfers,
    existingKeys,
    journal,
    control,
  );
  return journal.finishBatch({
    status: getFinalStatus(summary, journal.getSuccessCount()),
    finishedAt: Date.now(),
    stopError: summary.stopError,
    pendingOperation: summary.hasUncertainTransfers ? 'run' : null,
    needsReview: false,
  });
}
