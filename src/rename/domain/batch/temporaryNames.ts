import { splitFileName } from '@/files/fileName';
import type { Job, Transfer } from './types';

/** Derived from stored values only, so that recovery can compute it again. */
function getTemporaryBaseName(job: Job, transfer: Transfer): string {
  return `daymark-${job.batchId}-${transfer.itemIndex}`;
}

/** For the file itself. It keeps its extension, so galleries still show it. */
export function getTemporaryName(job: Job, transfer: Transfer): string {
  const { extension } = splitFileName(transfer.fromName);
  return `${getTemporaryBaseName(job, transfer)}.${extension}`;
}

/** For a copy that is not verified yet. */
export function getPartialName(job: Job, transfer: Transfer): string {
  return `${getTemporaryBaseName(job, transfer)}.part`;
}
