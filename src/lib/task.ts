import { AppError } from './appError';

export interface TaskProgress {
  completedCount: number;
  /** Null while the total is unknown. */
  totalCount: number | null;
  currentName?: string;
}

export interface TaskControl {
  signal?: AbortSignal;
  /** May be called once per item; the receiver throttles its own rendering. */
  onProgress?: (progress: TaskProgress) => void;
}

/** React Native's `AbortSignal` polyfill has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AppError('aborted', 'signal was aborted');
  }
}

/**
 * Calls `processItem` for `items` in order, with at most `concurrency` calls
 * pending. After the first rejection no further call starts, and the promise
 * rejects with that error once the pending calls have settled.
 */
export async function processConcurrently<Item>(
  items: readonly Item[],
  concurrency: number,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const sharedIterator = items.values();
  const errors: unknown[] = [];

  async function runWorker() {
    try {
      for (const item of sharedIterator) {
        if (errors.length > 0) return;
        await processItem(item);
      }
    } catch (error) {
      errors.push(error);
    }
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
}
