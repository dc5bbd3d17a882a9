import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { BatchOperation } from '@/history/types';
import { cacheKeys } from '@/lib/cacheKeys';
import { createProgressStore } from '@/lib/progressStore';
import type { TaskControl } from '@/lib/task';
import { useAppNavigation, type AppRoutes } from '@/navigation/routes';
import type { BatchOutcome } from '../domain/batch/types';

type ExecuteOperation = (control: TaskControl) => Promise<BatchOutcome>;

const { useProgress, startReporting } = createProgressStore();
export const useOperationProgress = useProgress;

let activeController: AbortController | null = null;

export function isOperationActive(): boolean {
  return activeController !== null;
}

export function cancelOperation(): void {
  activeController?.abort();
}

/** Marks the operation as active synchronously, so that a second tap is ignored. */
async function trackOperation(
  execute: ExecuteOperation,
): Promise<BatchOutcome> {
  activeController = new AbortController();
  try {
    return await execute({
      signal: activeController.signal,
      onProgress: startReporting(),
    });
  } finally {
    activeController = null;
  }
}

/**
 * Shows Progress during a run or an undo, then Result. When the operation cannot
 * start, it returns to the calling screen and sets `error`.
 */
export function useBatchOperation(operation: BatchOperation) {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const [error, setError] = useState<unknown>(null);
  const reloadHistory = () =>
    queryClient.invalidateQueries({ queryKey: cacheKeys.history });

  async function startOperation(
    progressParameters: AppRoutes['Progress'],
    execute: ExecuteOperation,
  ) {
    if (isOperationActive()) return;
    setError(null);
    navigation.navigate('Progress', progressParameters);
    try {
      const outcome = await trackOperation((control) =>
        execute(control).finally(reloadHistory),
      );
      navigation.reset({
        index: 1,
        routes: [
          { name: 'Home' },
          { name: 'Result', params: { ...outcome, operation } },
        ],
      });
    } catch (startError) {
      setError(startError);
      navigation.pop();
    }
  }

  return { startOperation, error };
}
