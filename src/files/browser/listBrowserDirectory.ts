import {
  processConcurrently,
  throwIfAborted,
  type TaskControl,
} from '@/lib/task';
import { assertEntryCount } from '../entryLimit';
import type { DirectoryListing, FileEntry } from '../types';
import type { BrowserDirectory } from './browserDirectory';

const STAT_CONCURRENCY = 64;

export async function listBrowserDirectory(
  directory: BrowserDirectory,
  includeFile: (name: string) => boolean,
  { signal, onProgress }: TaskControl,
): Promise<DirectoryListing> {
  const entryNames: string[] = [];
  const includedHandles: FileSystemFileHandle[] = [];
  let fileCount = 0;
  for await (const handle of directory.handle.values()) {
    throwIfAborted(signal);
    entryNames.push(handle.name);
    assertEntryCount(entryNames.length);
    onProgress?.({ completedCount: entryNames.length, totalCount: null });
    if (handle.kind !== 'file') continue;
    fileCount += 1;
    if (includeFile(handle.name)) includedHandles.push(handle);
  }

  const files: FileEntry[] = [];
  await processConcurrently(
    includedHandles,
    STAT_CONCURRENCY,
    async (handle) => {
      throwIfAborted(signal);
      directory.cacheFileHandle(handle);
      try {
        files.push(await directory.statFile(handle.name));
      } catch {
        // One deleted or unreadable file is skipped; a lost directory is an error.
        await directory.assertExists();
      }
      onProgress?.({
        completedCount: files.length,
        totalCount: includedHandles.length,
      });
    },
  );

  return {
    files,
    fileCount,
    entryNames,
    canRename: 'move' in FileSystemFileHandle.prototype,
  };
}
