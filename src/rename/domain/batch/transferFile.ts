import { getNameKey } from '@/files/fileName';
import type { Directory, FileEntry } from '@/files/types';
import { AppError, getErrorCode } from '@/lib/appError';
import { isSameFile } from './fileIdentity';
import { hasTwoDirectories } from './job';
import { getPartialName, getTemporaryName } from './temporaryNames';
import type { Job, Transfer } from './types';

/** Returns the file at `transfer.fromName`, provided that it has not changed. */
export async function getVerifiedFile(
  job: Job,
  transfer: Transfer,
): Promise<FileEntry> {
  const file = await job.fileStore.statFile(
    job.fromDirectory,
    transfer.fromName,
  );
  if (!file)
    throw new AppError('file_missing', `"${transfer.fromName}" does not exist`);
  if (!isSameFile(file, transfer)) {
    throw new AppError(
      'file_changed',
      `size or modifiedAt of "${file.name}" changed`,
    );
  }
  return file;
}

/** Moves and renames with the platform's own operations, as far as needed. */
export async function relocateFile(
  job: Job,
  file: FileEntry,
  directory: Directory,
  name: string,
): Promise<FileEntry> {
  const movedFile =
    file.directoryUri === directory.uri
      ? file
      : await job.fileStore.moveFile(file, directory);
  return movedFile.name === name
    ? movedFile
    : job.fileStore.renameFile(movedFile, name);
}

async function copyToFinalName(job: Job, transfer: Transfer, file: FileEntry) {
  const copy = await job.fileStore.copyFile(
    file,
    job.toDirectory,
    getPartialName(job, transfer),
  );
  if (copy.size !== file.size) {
    throw new AppError(
      'copy_incomplete',
      `copied ${copy.size} of ${file.size} bytes`,
    );
  }
  // A copy can take minutes, during which another app can write to the file.
  await getVerifiedFile(job, { ...transfer, fromName: file.name });
  return job.fileStore.renameFile(copy, transfer.toName);
}

async function moveByCopying(job: Job, transfer: Transfer, file: FileEntry) {
  // Android reports an unknown size as 0, against which no copy can be verified.
  if (file.size === 0) {
    throw new AppError('copy_incomplete', `size of "${file.name}" is 0`);
  }
  const locationAccess = await job.fileStore.getLocationAccess();
  if (locationAccess !== 'granted') {
    throw new AppError(
      'location_access_required',
      `locationAccess is "${locationAccess}"`,
    );
  }

  const copy = await copyToFinalName(job, transfer, file);
  await job.fileStore.deleteFile(file).catch((cause: unknown) => {
    if (getErrorCode(cause) === 'access_expired') throw cause;
    throw new AppError('delete_failed', `could not delete "${file.name}"`, {
      cause,
    });
  });
  return copy;
}

/** Takes `file`, from wherever the transfer left it, to its final directory and name. */
export async function moveToFinalName(
  job: Job,
  transfer: Transfer,
  file: FileEntry,
): Promise<FileEntry> {
  try {
    return await relocateFile(job, file, job.toDirectory, transfer.toName);
  } catch (error) {
    if (getErrorCode(error) !== 'move_unsupported') throw error;
    return moveByCopying(job, transfer, file);
  }
}

/**
 * Gives `file` its final name in `job.toDirectory`. `reservedKeys` holds the
 * name keys that exist there or that the job will create there. A failure is not
 * rolled back here: `reconcileTransfers` repairs every intermediate state.
 */
export async function transferFile(
  job: Job,
  transfer: Transfer,
  file: FileEntry,
  reservedKeys: ReadonlySet<string>,
): Promise<FileEntry> {
  if (job.isCopy) return copyToFinalName(job, transfer, file);

  // A native move keeps the old name, which must be free in the destination, and
  // storage that ignores case treats a change of case as a taken name.
  const nameKey = getNameKey(file.name);
  const needsTemporaryName = hasTwoDirectories(job)
    ? file.name !== transfer.toName && reservedKeys.has(nameKey)
    : nameKey === getNameKey(transfer.toName);

  const movableFile = needsTemporaryName
    ? await job.fileStore.renameFile(file, getTemporaryName(job, transfer))
    : file;
  return moveToFinalName(job, transfer, movableFile);
}
