import { useMemo } from 'react';
import type { MediaFile } from '../types';
import { useDirectoryScan } from './useDirectoryScan';
import { isSelected, useRenameFlow } from './useRenameFlow';

export function useSelectedFiles(): MediaFile[] {
  const files = useDirectoryScan().data?.mediaFiles;
  const selection = useRenameFlow((flow) => flow.selection);
  return useMemo(
    () => files?.filter((file) => isSelected(selection, file)) ?? [],
    [files, selection],
  );
}
