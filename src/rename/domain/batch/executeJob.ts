import { getNameKey } from '@/files/fileName';
import { getErrorCode, type ErrorCode } from '@/lib/appError';
import { processConcurrently, type TaskControl } from '@/lib/task';
import { hasTwoDirectories } from './job';
import type { Journal } from './journal';
import { reconcileTransfers } from './reconcile';
import { getVerifiedFile, transferFile } from './transferFile';
import type { Job, Transfer, UncertainTransfer } from './types';

/** Errors that every further transfer would repeat. */
const FATAL_ERRORS = new Set<ErrorCode>(['access_expired', 'storage_full']);

export interface JobSummary {
  stopError: ErrorCode | null;
  hasUncertainTransfers: boolean;
  unstartedCount: number;
}

/**
 * Verifies access. For a job between two directories, returns the name keys
 * that exist in `toDirectory`; otherwise an empty set.
 */
export async function prepareJob(job: Job): Promise<Set<string>> {
  await job.fileStore.prepareDirectory(job.fromDirectory);
  if (!hasTwoDirectories(job)) return new Set();

  const listing = await job.fileStore.listDirectory(
    job.toDirectory,
    () => false,
  );
  return new Set(listing.entryNames.map(getNameKey));
}

/** Executes `transfers` and adds their outcomes to `journal`. Never rejects. */
export async function executeJob(
  job: Job,
  transfers: readonly Transfer[],
  existingKeys: ReadonlySet<string>,
  journal: Journal,
  { signal, onProgress }: TaskControl,
): Promise<JobSummary> {
  const reservedKeys = new Set(existingKeys);
  if (hasTwoDirectories(job)) {
    for (const { toName } of transfers) reservedKeys.add(getNameKey(toName));
  }
  const uncertainTransfers: UncertainTransfer[] = [];
  let stopError: ErrorCode | null = null;
  let completedCount = 0;

  async function executeTransfer(transfer: Transfer) {
    let hasStartedWriting = false;
    try {
      const file = await getVerifiedFile(job, transfer);
      hasStartedWriting = true;
      const result = await transferFile(job, transfer, file, reservedKeys);
      journal.addOutcome({ transfer, result, error: null });
    } catch (cause) {
      const error = getErrorCode(cause);
      if (FATAL_ERRORS.has(error)) stopError ??= error;
      // A fatal error is reported once for the batch, not for each pending item.
      const itemError = FATAL_ERRORS.has(error) ? null : error;
      if (hasStartedWriting)
        uncertainTransfers.push({ transfer, error: itemError });
      else journal.addOutcome({ transfer, result: null, error: itemError });
    }
  }

  await processConcurrently(
    transfers,
    job.fileStore.concurrency,
    async (transfer) => {
      if (stopError || signal?.aborted) {
        journal.addOutcome({ transfer, result: null, error: null });
        return;
      }
      const progress = {
        totalCount: transfers.length,
        currentName: transfer.fromName,
      };
      onProgress?.({ ...progress, completedCount });
      await executeTransfer(transfer);
      completedCount += 1;
      onProgress?.({ ...progress, completedCount });
      await journal.flushIfDue().catch((error: unknown) => {
        stopError ??= getErrorCode(error);
      });
    },
  );

  const reconciliation = await reconcileTransfers(job, uncertainTransfers);
  reconciliation.outcomes.forEach(journal.addOutcome);
  return {
    stopError: stopError ?? reconciliation.error,
    hasUncertainTransfers: reconciliation.error !== null,
    unstartedCount: transfers.length - completedCount,
  };
}
