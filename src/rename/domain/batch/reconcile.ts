import { getErrorCode, type ErrorCode } from '@/lib/appError';
import { hasSameContent } from './fileIdentity';
import { hasTwoDirectories } from './job';
import { getTemporaryName } from './temporaryNames';
import { moveToFinalName, relocateFile } from './transferFile';
import { readTransferStates, type TransferState } from './transferState';
import type { Job, TransferOutcome, UncertainTransfer } from './types';

/** Each round lists the directories once, however many transfers it repairs. */
const MAX_ROUND_COUNT = 5;
/** Rounds that try to complete a transfer before later rounds roll it back. */
const FORWARD_ROUND_COUNT = 2;

export interface Reconciliation {
  outcomes: TransferOutcome[];
  /** Set when some transfers are still uncertain and have no outcome. */
  error: ErrorCode | null;
}

async function repairTransfer(
  job: Job,
  { transfer, error }: UncertainTransfer,
  state: TransferState,
  prefersForward: boolean,
): Promise<TransferOutcome> {
  const { fileStore } = job;
  const { intermediate, final } = state;
  for (const partialCopy of state.partialCopies)
    await fileStore.deleteFile(partialCopy);

  if (final) {
    const source = intermediate ?? state.original;
    if (job.isCopy || !source) return { transfer, result: final, error: null };

    // A move stopped between copy and delete. Equal content proves that deleting
    // one of the two loses nothing, provided that reads include the GPS tags.
    if (
      hasTwoDirectories(job) &&
      (await hasSameContent(fileStore, source, final))
    ) {
      if (
        prefersForward &&
        (await fileStore.getLocationAccess()) === 'granted'
      ) {
        await fileStore.deleteFile(source);
        return { transfer, result: final, error: null };
      }
      await fileStore.deleteFile(final);
    }
  }

  if (intermediate) {
    if (state.isToNameFree && (prefersForward || !state.isFromNameFree)) {
      return {
        transfer,
        result: await moveToFinalName(job, transfer, intermediate),
        error: null,
      };
    }
    if (!state.isFromNameFree)
      return { transfer, result: null, error: 'both_names_taken' };
    await relocateFile(job, intermediate, job.fromDirectory, transfer.fromName);
  }
  return { transfer, result: null, error };
}

/** Gives files their old names back while `job.toDirectory` cannot be inspected. */
async function restoreTemporaryFiles(
  job: Job,
  uncertainTransfers: UncertainTransfer[],
) {
  const oldNames = new Map(
    uncertainTransfers.map(({ transfer }) => [
      getTemporaryName(job, transfer),
      transfer.fromName,
    ]),
  );
  const { files } = await job.fileStore.listDirectory(
    job.fromDirectory,
    (name) => oldNames.has(name),
  );
  for (const file of files) {
    const oldName = oldNames.get(file.name);
    if (oldName) await job.fileStore.renameFile(file, oldName);
  }
}

/**
 * Determines from storage what happened to `uncertainTransfers`, and leaves each
 * file under either its old or its final name. Never rejects.
 */
export async function reconcileTransfers(
  job: Job,
  uncertainTransfers: readonly UncertainTransfer[],
): Promise<Reconciliation> {
  const outcomes: TransferOutcome[] = [];
  const remaining = new Set(uncertainTransfers);
  let lastError: ErrorCode | null = null;

  function recordError(error: unknown): null {
    lastError = getErrorCode(error);
    return null;
  }

  for (
    let round = 0;
    round < MAX_ROUND_COUNT && remaining.size > 0;
    round += 1
  ) {
    const getState = await readTransferStates(job).catch(recordError);
    if (!getState) continue;

    for (const uncertain of remaining) {
      const outcome = await repairTransfer(
        job,
        uncertain,
        getState(uncertain),
        round < FORWARD_ROUND_COUNT,
      ).catch(recordError);
      if (!outcome) continue;
      outcomes.push(outcome);
      remaining.delete(uncertain);
    }
  }
  if (remaining.size === 0) return { outcomes, error: null };

  // These transfers stay uncertain whether or not this succeeds.
  await restoreTemporaryFiles(job, [...remaining]).catch(() => undefined);
  return { outcomes, error: lastError };
}
