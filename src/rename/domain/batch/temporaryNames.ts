import { splitFileName } from '@/files/fileName';
import type { Job, Transfer } from './types';

/**
 * Uses stored values only, so that recovery can compute the name again. The media
 * extension stays: galleries keep showing the file, and Chromium delays every
 * write to an unknown extension.
 */
function createName(job: Job, transfer: Transfer, marker: string): string {
  const { extension } = splitFileName(transfer.fromName);
  return `daymark-${job.batchId}-${transfer.itemIndex}${marker}.${extension}`;
}

/** For the file itself, between two steps of a transfer. */
export function getTemporaryName(job: Job, transfer: Transfer): string {
  return createName(job, transfer, '');
}

/** For a copy that is not verified yet. */
export function getPartialName(job: Job, transfer: Transfer): string {
  return createName(job, transfer, '-partial');
}
