import { skipToken, useQuery } from '@tanstack/react-query';
import { cacheKeys } from '@/lib/cacheKeys';
import type { DateSource, MediaFile } from '../types';
import { useDirectoryScan } from './useDirectoryScan';
import { useRenameFlow } from './useRenameFlow';

export function useSourceDate(file: MediaFile, source: DateSource) {
  const scan = useDirectoryScan().data;
  const { options, revision } = useRenameFlow();
  return useQuery({
    queryKey: [...cacheKeys.sourceDates, revision, file.uri, source],
    queryFn: scan
      ? () => scan.dateReader.readSourceDate(file, source, options)
      : skipToken,
  });
}
