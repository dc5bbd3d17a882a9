import { AppError } from '@/lib/appError';
import type { FileEntry } from '../types';
import type { BrowserDirectory } from './browserDirectory';

/** Replaces an existing `newName`, so callers check that name first. */
async function moveHandle(
  source: BrowserDirectory,
  name: string,
  target: BrowserDirectory,
  newName: string,
): Promise<void> {
  const fileHandle = await source.getFileHandle(name);
  source.evictFile(name);
  target.evictFile(newName);
  await fileHandle.move(target.handle, newName);
  target.cacheFileHandle(fileHandle);
}

export async function renameInDirectory(
  directory: BrowserDirectory,
  file: FileEntry,
  newName: string,
): Promise<FileEntry> {
  await directory.assertNameFree(newName);
  await moveHandle(directory, file.name, directory, newName);
  return directory.createEntry(newName, file.size, file.modifiedAt);
}

/**
 * Across volumes, Chromium's `move` copies under the file's own name, leaves the
 * partial file when that fails, and does not report a full volume. Such moves are
 * rejected as unsupported as soon as they are recognized.
 */
export async function moveToDirectory(
  source: BrowserDirectory,
  file: FileEntry,
  target: BrowserDirectory,
): Promise<FileEntry> {
  if (source.urisOnOtherVolumes.has(target.uri)) {
    throw new AppError(
      'move_unsupported',
      `${target.uri} is on another volume`,
    );
  }

  await target.assertNameFree(file.name);
  try {
    await moveHandle(source, file.name, target, file.name);
  } catch (cause) {
    // This rejects when the original is gone, so the only copy is never deleted.
    await source.statFile(file.name);
    if (await target.hasEntry(file.name)) await target.deleteFile(file.name);
    throw new AppError('move_unsupported', `move to ${target.uri} failed`, {
      cause,
    });
  }

  const movedFile = await target.statFile(file.name);
  if (movedFile.modifiedAt !== file.modifiedAt)
    source.urisOnOtherVolumes.add(target.uri);
  return movedFile;
}
