import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { cacheKeys } from '@/lib/cacheKeys';
import { createProgressStore } from '@/lib/progressStore';
import { useServices } from '@/services/useServices';
import { createPreview } from '../domain/preview';
import { useDirectoryScan } from './useDirectoryScan';
import { useRenameFlow } from './useRenameFlow';
import { useSelectedFiles } from './useSelectedFiles';

const { useProgress, startReporting } = createProgressStore();
export const usePreviewProgress = useProgress;

export function usePreview() {
  const { fileStore } = useServices();
  const scan = useDirectoryScan().data;
  const files = useSelectedFiles();
  const { options, revision } = useRenameFlow();

  return useQuery({
    queryKey: [...cacheKeys.preview, revision],
    queryFn: scan
      ? ({ signal }) =>
          createPreview(fileStore, scan, files, options, {
            signal,
            onProgress: startReporting(),
          })
      : skipToken,
    placeholderData: keepPreviousData,
  });
}
