import type { Directory } from '@/files/types';
import type { ItemStatus } from '@/history/types';
import type { DateSource, Plan, RenameOptions } from '@/rename/types';

type DestinationOptions = Pick<RenameOptions, 'mode' | 'targetDirectory'>;

export function isRunnable(status: ItemStatus): boolean {
  return status === 'ready' || status === 'conflict';
}

/** The directory that receives the new names. */
export function getDestinationDirectory(
  sourceDirectory: Directory,
  { mode, targetDirectory }: DestinationOptions,
): Directory {
  if (mode === 'overwrite') return sourceDirectory;
  if (!targetDirectory) {
    throw new Error(`targetDirectory is required when mode is "${mode}"`);
  }
  return targetDirectory;
}

/** True for Overwrite, and for a Move whose target is the source directory. */
export function isInPlaceRename(
  sourceDirectory: Directory,
  options: DestinationOptions,
): boolean {
  return (
    options.mode !== 'copy' &&
    getDestinationDirectory(sourceDirectory, options).uri ===
      sourceDirectory.uri
  );
}

export function listEnabledSources(options: RenameOptions): DateSource[] {
  return options.sourceOrder.filter((source) => options.sourcesEnabled[source]);
}

export function countRunnableRows({ statusCounts }: Plan): number {
  return statusCounts.ready + statusCounts.conflict;
}
