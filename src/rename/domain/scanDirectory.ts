import { splitFileName } from '@/files/fileName';
import type { Directory, FileStore } from '@/files/types';
import { compareText, getNaturalSortKey } from '@/lib/compare';
import type { TaskControl } from '@/lib/task';
import type { MediaFile } from '@/rename/types';
import { createDateReader, type DateReader } from './dateReader';
import { createMediaFile, isMediaName } from './mediaFiles';

export interface DirectoryScan {
  directory: Directory;
  /** In natural name order. */
  mediaFiles: MediaFile[];
  otherFileCount: number;
  /** The name of every entry, including hidden files and subdirectories. */
  entryNames: string[];
  canRename: boolean;
  dateReader: DateReader;
}

export async function scanDirectory(
  fileStore: FileStore,
  directory: Directory,
  control?: TaskControl,
): Promise<DirectoryScan> {
  const listing = await fileStore.listDirectory(
    directory,
    isMediaName,
    control,
  );
  const mediaFiles = listing.files
    .map((entry) => ({
      entry,
      sortKey: getNaturalSortKey(splitFileName(entry.name).baseName),
    }))
    .sort((left, right) => compareText(left.sortKey, right.sortKey))
    .map(({ entry }) => createMediaFile(entry));

  return {
    directory,
    mediaFiles,
    otherFileCount: listing.fileCount - mediaFiles.length,
    entryNames: listing.entryNames,
    canRename: listing.canRename,
    dateReader: createDateReader(fileStore, mediaFiles),
  };
}
