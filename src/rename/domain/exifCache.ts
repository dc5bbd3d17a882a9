import { readExifDate } from '@/dates/exif/readExifDate';
import type { ExifDate } from '@/dates/exif/types';
import type { FileStore } from '@/files/types';
import { getErrorCode } from '@/lib/appError';
import {
  processConcurrently,
  throwIfAborted,
  type TaskControl,
} from '@/lib/task';
import type { MediaFile } from '@/rename/types';
import { canContainExif } from './mediaFiles';

export interface ExifCache {
  /** Reads those of `files` that can contain EXIF and were not read before. */
  loadDates(files: readonly MediaFile[], control?: TaskControl): Promise<void>;
  getDate(file: MediaFile): ExifDate | null;
}

export function createExifCache(fileStore: FileStore): ExifCache {
  const datesByFile = new Map<MediaFile, ExifDate | null>();

  async function readDate(file: MediaFile) {
    try {
      return await readExifDate(
        (offset, length) => fileStore.readRange(file, offset, length),
        file.size,
      );
    } catch (error) {
      // Treating a lost grant as "no EXIF" would date every file by the next source.
      if (getErrorCode(error) === 'access_expired') throw error;
      return null;
    }
  }

  return {
    async loadDates(files, control) {
      const unreadFiles = files.filter(
        (file) => !datesByFile.has(file) && canContainExif(file),
      );
      let completedCount = 0;
      await processConcurrently(
        unreadFiles,
        fileStore.concurrency,
        async (file) => {
          throwIfAborted(control?.signal);
          datesByFile.set(file, await readDate(file));
          completedCount += 1;
          control?.onProgress?.({
            completedCount,
            totalCount: unreadFiles.length,
          });
        },
      );
    },
    getDate: (file) => datesByFile.get(file) ?? null,
  };
}
