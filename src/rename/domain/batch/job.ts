import type { FileStore } from '@/files/types';
import type {
  BatchItem,
  BatchOperation,
  ItemUpdate,
  NewBatch,
} from '@/history/types';
import type { ErrorCode } from '@/lib/appError';
import { getDestinationDirectory } from '../planRules';
import type { Job, Transfer, TransferOutcome } from './types';

const UNDO_ERRORS: Partial<Record<ErrorCode, ErrorCode>> = {
  name_taken: 'original_name_taken',
  file_changed: 'different_file',
};

export function createJob(
  fileStore: FileStore,
  batch: NewBatch,
  operation: BatchOperation,
): Job {
  const source = batch.sourceDirectory;
  const destination = getDestinationDirectory(source, batch.options);
  return {
    fileStore,
    batchId: batch.id,
    operation,
    fromDirectory: operation === 'run' ? source : destination,
    toDirectory: operation === 'run' ? destination : source,
    isCopy: batch.options.mode === 'copy',
  };
}

export function hasTwoDirectories(job: Job): boolean {
  return job.fromDirectory.uri !== job.toDirectory.uri;
}

export function createTransfer({ operation }: Job, item: BatchItem): Transfer {
  const {
    itemIndex,
    originalName,
    newName,
    size,
    modifiedAt,
    hasNameCollision,
  } = item;
  if (newName === null) throw new Error(`item ${itemIndex} has no newName`);
  return {
    itemIndex,
    fromName: operation === 'run' ? originalName : newName,
    toName: operation === 'run' ? newName : originalName,
    size,
    modifiedAt,
    hasNameCollision,
  };
}

export function createItemUpdate(
  { operation }: Job,
  { transfer, result, error }: TransferOutcome,
): ItemUpdate {
  const { itemIndex } = transfer;
  if (operation === 'undo') {
    return result
      ? {
          itemIndex,
          status: 'undone',
          error: null,
          modifiedAt: result.modifiedAt,
        }
      : {
          itemIndex,
          status: 'done',
          error: error && (UNDO_ERRORS[error] ?? error),
        };
  }
  if (!result)
    return { itemIndex, status: error ? 'failed' : 'skipped', error };
  return {
    itemIndex,
    status: 'done',
    error: null,
    newUri: result.uri,
    newName: result.name,
    modifiedAt: result.modifiedAt,
  };
}
