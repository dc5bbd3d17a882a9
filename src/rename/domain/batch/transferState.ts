import { getNameKey, splitFileName } from '@/files/fileName';
import type { Directory, FileEntry } from '@/files/types';
import { isSameFile } from './fileIdentity';
import { hasTwoDirectories } from './job';
import { getPartialName, getTemporaryName } from './temporaryNames';
import type { Job, UncertainTransfer } from './types';

/** The files of one transfer that exist in storage. */
export interface TransferState {
  /** The file under its old name in the old directory. */
  original: FileEntry | undefined;
  /** The file under its temporary name, or moved but not yet renamed. */
  intermediate: FileEntry | undefined;
  /** The file, or a copy of it, under its final name. */
  final: FileEntry | undefined;
  partialCopies: FileEntry[];
  isFromNameFree: boolean;
  isToNameFree: boolean;
}

async function indexDirectory(job: Job, directory: Directory) {
  const listing = await job.fileStore.listDirectory(directory, () => true);
  const filesByName = new Map(
    listing.files.map((file) => [file.name.normalize(), file]),
  );
  const nameKeys = new Set(listing.entryNames.map(getNameKey));
  return {
    findFile: (name: string) => filesByName.get(name.normalize()),
    isNameFree: (name: string) => !nameKeys.has(getNameKey(name)),
  };
}

/** The name that Android substitutes when `name` is taken. */
function getSubstituteName(name: string): string {
  const { baseName, extension } = splitFileName(name);
  return `${baseName} (1).${extension}`;
}

/** Lists the job's directories once and returns a lookup over that snapshot. */
export async function readTransferStates(
  job: Job,
): Promise<(uncertain: UncertainTransfer) => TransferState> {
  const from = await indexDirectory(job, job.fromDirectory);
  const to = hasTwoDirectories(job)
    ? await indexDirectory(job, job.toDirectory)
    : from;

  return ({ transfer, error }) => {
    const requireSize = (file?: FileEntry) =>
      file?.size === transfer.size ? file : undefined;
    const requireIdentity = (file?: FileEntry) =>
      file && isSameFile(file, transfer) ? file : undefined;

    const original = requireIdentity(from.findFile(transfer.fromName));
    const temporaryName = getTemporaryName(job, transfer);
    const temporary =
      from.findFile(temporaryName) ?? to.findFile(temporaryName);
    // After `name_taken`, the file under the final name belongs to someone else.
    const final =
      error === 'name_taken'
        ? undefined
        : requireSize(to.findFile(transfer.toName));

    let intermediate = temporary;
    if (!job.isCopy && !original && !final) {
      intermediate ??=
        (hasTwoDirectories(job) && !transfer.hasNameCollision
          ? requireSize(to.findFile(transfer.fromName))
          : undefined) ??
        requireIdentity(to.findFile(getSubstituteName(transfer.toName)));
    }

    // Chromium streams into a `.crswap` file, which a browser crash leaves behind.
    const partialName = getPartialName(job, transfer);
    return {
      original,
      intermediate,
      final,
      partialCopies: [partialName, `${partialName}.crswap`].flatMap(
        (name) => to.findFile(name) ?? [],
      ),
      isFromNameFree: from.isNameFree(transfer.fromName),
      isToNameFree: to.isNameFree(transfer.toName),
    };
  };
}
