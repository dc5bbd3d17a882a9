import { Directory, File, FileMode } from 'expo-file-system';
import {
  getFreeDiskStorageAsync,
  readDirectoryAsync,
} from 'expo-file-system/legacy';
import { AppError } from '@/lib/appError';
import { createTimeSlicer, throwIfAborted } from '@/lib/task';
import { assertEntryCount } from '../entryLimit';
import { ignoreMissingFile } from '../missingFile';
import type { FileEntry, FileStore } from '../types';

/** The mount point of a card, a USB drive or a network share. */
const EXTERNAL_VOLUME = /\/LiveFiles\/[^/]+\/[^/]+\//;
/** Only the localized description of a system error reaches JavaScript. */
const STORAGE_FULL_MESSAGE = /No space left|enough space|out of space/;

function getExternalVolume(uri: string): string | undefined {
  return EXTERNAL_VOLUME.exec(uri)?.[0];
}

/** `Paths.join` leaves brackets unescaped, and iOS then escapes the whole URL twice. */
function getChildUri(directoryUri: string, name: string): string {
  return directoryUri + encodeURIComponent(name);
}

/** Rejects a directory too, which `File.delete` would remove recursively. */
function getExistingFile(uri: string): File {
  const file = new File(uri);
  if (!file.exists) throw new AppError('file_missing', `${uri} is not a file`);
  return file;
}

function readEntry(file: File, directoryUri: string, name: string): FileEntry {
  const { size = 0, modificationTime = 0 } = file.info();
  return {
    uri: getChildUri(directoryUri, name),
    directoryUri,
    name,
    size,
    modifiedAt: modificationTime,
  };
}

/** The system refuses to replace as well, but without an error code. */
function createDestination(uri: string): File {
  const destination = new File(uri);
  if (destination.exists || new Directory(uri).exists)
    throw new AppError('name_taken', `${uri} exists`);
  return destination;
}

/** `grantedUris` holds the directories picked since launch; iOS keeps no others. */
export function createIosFileStore(
  grantedUris: ReadonlySet<string>,
): FileStore {
  // Most of expo-file-system is synchronous and would block touches and painting.
  const yieldIfDue = createTimeSlicer();

  async function assertAccessible({ uri }: { uri: string }): Promise<void> {
    if (!grantedUris.has(uri) || !new Directory(uri).exists) {
      throw new AppError('access_expired', `${uri} is not readable`);
    }
  }

  async function runOperation<Result>(
    directoryUris: string[],
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    await yieldIfDue();
    try {
      return await operation();
    } catch (cause) {
      for (const uri of directoryUris) await assertAccessible({ uri });
      if (cause instanceof AppError) throw cause;
      const isFull = STORAGE_FULL_MESSAGE.test(String(cause));
      throw new AppError(isFull ? 'storage_full' : 'io_failed', String(cause), {
        cause,
      });
    }
  }

  function writeFile(
    method: 'move' | 'copy',
    file: FileEntry,
    targetUri: string,
    name: string,
  ) {
    return runOperation([file.directoryUri, targetUri], async () => {
      const source = getExistingFile(file.uri);
      const destination = createDestination(getChildUri(targetUri, name));
      await source[method](destination);
      return readEntry(destination, targetUri, name);
    });
  }

  function statFile({ uri }: { uri: string }, name: string) {
    return runOperation([uri], () =>
      readEntry(getExistingFile(getChildUri(uri, name)), uri, name),
    ).catch(ignoreMissingFile);
  }

  return {
    concurrency: 4,
    requestAccess: assertAccessible,
    prepareDirectory: assertAccessible,
    statFile,

    async listDirectory({ uri }, includeFile, { signal, onProgress } = {}) {
      // `Directory.list` builds a `File` for every entry in one blocking call.
      const entryNames = await runOperation([uri], () =>
        readDirectoryAsync(uri),
      );
      assertEntryCount(entryNames.length);

      const files: FileEntry[] = [];
      for (const [index, name] of entryNames.entries()) {
        throwIfAborted(signal);
        const file = await statFile({ uri }, name);
        if (file) files.push(file);
        onProgress?.({
          completedCount: index + 1,
          totalCount: entryNames.length,
        });
      }
      return {
        files: files.filter(({ name }) => includeFile(name)),
        fileCount: files.length,
        entryNames,
        canRename: true,
      };
    },

    readRange: (file, offset, length) =>
      runOperation([file.directoryUri], () => {
        const handle = getExistingFile(file.uri).open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      }),

    async moveFile(file, { uri }) {
      // Across volumes the system copies, and a crash would leave a partial file.
      if (getExternalVolume(file.directoryUri) !== getExternalVolume(uri)) {
        throw new AppError('move_unsupported', `${uri} is on another volume`);
      }
      return writeFile('move', file, uri, file.name);
    },

    renameFile: (file, newName) =>
      writeFile('move', file, file.directoryUri, newName),
    copyFile: (file, { uri }, newName) => writeFile('copy', file, uri, newName),
    deleteFile: (file) =>
      runOperation([file.directoryUri], () =>
        getExistingFile(file.uri).delete(),
      ),

    // Unlike `Paths.availableDiskSpace`, this counts space that iOS can purge.
    getFreeSpace: async ({ uri }) =>
      getExternalVolume(uri)
        ? null
        : runOperation([uri], getFreeDiskStorageAsync),
    getLocationAccess: async () => 'granted',
    requestLocationAccess: async () => 'granted',
    openImageSource: async ({ uri }) => ({ uri }),
  };
}
