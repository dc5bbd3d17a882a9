import type { Directory } from '@/files/types';
import type { RenameOptions } from '@/rename/types';

/** The columns in which presets and batches store their target directory. */
export interface TargetColumns {
  targetFolderUri: string | null;
  targetFolderName: string | null;
}

export function encodeTarget({
  mode,
  targetDirectory,
}: Pick<RenameOptions, 'mode' | 'targetDirectory'>): TargetColumns {
  const directory = mode === 'overwrite' ? null : targetDirectory;
  return {
    targetFolderUri: directory?.uri ?? null,
    targetFolderName: directory?.name ?? null,
  };
}

export function decodeTarget({
  targetFolderUri: uri,
  targetFolderName: name,
}: TargetColumns): Directory | null {
  return uri === null || name === null ? null : { uri, name };
}
