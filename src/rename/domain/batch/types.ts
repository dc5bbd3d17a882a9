import type { Directory, FileEntry, FileStore } from '@/files/types';
import type { BatchOperation, HistoryStore } from '@/history/types';
import type { ErrorCode } from '@/lib/appError';

export interface BatchServices {
  fileStore: FileStore;
  historyStore: HistoryStore;
  createId(): string;
}

/** One pass over a batch. An undo is a run with both ends exchanged. */
export interface Job {
  fileStore: FileStore;
  batchId: string;
  operation: BatchOperation;
  fromDirectory: Directory;
  toDirectory: Directory;
  isCopy: boolean;
}

export interface Transfer {
  itemIndex: number;
  fromName: string;
  toName: string;
  /** The expected size and modification time of the file at `fromName`. */
  size: number;
  modifiedAt: number;
  /** 1 when another file had `fromName` in the destination before the job began. */
  hasNameCollision: 0 | 1;
}

/** A transfer that may have changed storage. `error` is null after a crash. */
export interface UncertainTransfer {
  transfer: Transfer;
  error: ErrorCode | null;
}

/** With neither `result` nor `error`, the file was not touched. */
export interface TransferOutcome {
  transfer: Transfer;
  result: FileEntry | null;
  error: ErrorCode | null;
}

export interface BatchOutcome {
  batchId: string;
  /** Returned as well as stored, because storing it can be what failed. */
  stopError: ErrorCode | null;
}
