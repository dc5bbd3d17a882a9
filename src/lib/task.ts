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

export type RunExclusively = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createMutex(): RunExclusively {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

const TIME_SLICE_MS = 30;

/** Returns a function that yields to the event loop once per time slice. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartedAt = Date.now();
  return async () => {
    if (Date.now() - sliceStartedAt < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartedAt = Date.now();
  };
}
