import type { Directory, FileStore } from '@/files/types';
import type { TaskControl } from '@/lib/task';
import type { MediaFile, Plan, RenameOptions } from '@/rename/types';
import { buildPlan } from './plan';
import { getDestinationDirectory, isInPlaceRename } from './planRules';
import type { DirectoryScan } from './scanDirectory';

/** Everything that a run needs, fixed at the time the user sees it. */
export interface Preview extends Plan {
  sourceDirectory: Directory;
  destinationDirectory: Directory;
  options: RenameOptions;
  /** Every mode renames in the destination, so a run requires this. */
  canRenameInDestination: boolean;
}

export async function createPreview(
  fileStore: FileStore,
  scan: DirectoryScan,
  files: readonly MediaFile[],
  options: RenameOptions,
  control?: TaskControl,
): Promise<Preview> {
  const destinationDirectory = getDestinationDirectory(scan.directory, options);
  const destination =
    destinationDirectory.uri === scan.directory.uri
      ? scan
      : await fileStore.listDirectory(destinationDirectory, () => false, {
          signal: control?.signal,
        });

  const plan = buildPlan({
    datedFiles: await scan.dateReader.readDates(files, options, control),
    options,
    destinationNames: destination.entryNames,
    isInPlace: isInPlaceRename(scan.directory, options),
    now: Date.now(),
  });
  return {
    ...plan,
    sourceDirectory: scan.directory,
    destinationDirectory,
    options,
    canRenameInDestination: destination.canRename,
  };
}
