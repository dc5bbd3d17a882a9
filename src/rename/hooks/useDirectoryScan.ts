import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { cacheKeys } from '@/lib/cacheKeys';
import { createProgressStore } from '@/lib/progressStore';
import { useServices } from '@/services/useServices';
import { scanDirectory } from '../domain/scanDirectory';
import { useRenameFlow } from './useRenameFlow';

const { useProgress, startReporting } = createProgressStore();
export const useScanProgress = useProgress;

export function useDirectoryScan() {
  const { fileStore, batchEngine } = useServices();
  const queryClient = useQueryClient();
  const directory = useRenameFlow((flow) => flow.directory);
  const flowNumber = useRenameFlow((flow) => flow.flowNumber);

  return useQuery({
    queryKey: [...cacheKeys.scan, flowNumber],
    queryFn: directory
      ? async ({ signal }) => {
          const onProgress = startReporting();
          // A batch that was waiting for this grant may still rename files in it.
          await batchEngine.recoverAllBatches();
          await queryClient.invalidateQueries({ queryKey: cacheKeys.history });
          return scanDirectory(fileStore, directory, { signal, onProgress });
        }
      : skipToken,
  });
}
