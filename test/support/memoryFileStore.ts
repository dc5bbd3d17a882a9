import { assertEntryCount } from '@/files/entryLimit';
import type { FileEntry, FileStore, LocationAccess } from '@/files/types';
import { AppError } from '@/lib/appError';
import { throwIfAborted } from '@/lib/task';
import type {
  MemoryDirectory,
  MemoryFile,
  MemoryFileSystem,
} from './memoryFileSystem';

function createEntry(directory: MemoryDirectory, file: MemoryFile): FileEntry {
  return {
    uri: `${directory.uri}/${file.name}`,
    directoryUri: directory.uri,
    name: file.name,
    size: file.bytes.length,
    modifiedAt: file.modifiedAt,
  };
}

function assertNameAvailable(directory: MemoryDirectory, name: string) {
  if (directory.hasEntry(name)) {
    throw new AppError('name_taken', `"${name}" exists in ${directory.uri}`);
  }
}

export function createMemoryFileStore(
  fileSystem: MemoryFileSystem,
  { concurrency = 4, locationAccess = 'granted' as LocationAccess } = {},
): FileStore {
  function getDirectory(uri: string) {
    const directory = fileSystem.directories.find((item) => item.uri === uri);
    if (!directory?.isAccessible) {
      throw new AppError('access_expired', `${uri} is not accessible`);
    }
    return directory;
  }

  function getFile(entry: FileEntry) {
    const file = getDirectory(entry.directoryUri).findFile(entry.name);
    if (!file) throw new AppError('file_missing', `${entry.uri} not found`);
    return file;
  }

  function relocateFile(
    entry: FileEntry,
    target: MemoryDirectory,
    name: string,
  ) {
    const { bytes, modifiedAt } = getFile(entry);
    assertNameAvailable(target, name);
    getDirectory(entry.directoryUri).removeFile(entry.name);
    return createEntry(target, target.writeFile(name, bytes, modifiedAt));
  }

  return {
    concurrency,
    async requestAccess({ uri }) {
      getDirectory(uri);
    },
    async prepareDirectory({ uri }) {
      getDirectory(uri);
    },
    async listDirectory({ uri }, includeFile, control) {
      throwIfAborted(control?.signal);
      const directory = getDirectory(uri);
      const files = directory.listFiles();
      assertEntryCount(files.length + directory.subdirectoryNames.length);
      return {
        files: files
          .filter((file) => includeFile(file.name))
          .map((file) => createEntry(directory, file)),
        fileCount: files.length,
        entryNames: files
          .map((file) => file.name)
          .concat(directory.subdirectoryNames),
        canRename: true,
      };
    },
    async statFile({ uri }, name) {
      const directory = getDirectory(uri);
      const file = directory.findFile(name);
      return file ? createEntry(directory, file) : null;
    },
    async readRange(entry, offset, length) {
      return getFile(entry).bytes.slice(offset, offset + length);
    },
    async renameFile(entry, newName) {
      return relocateFile(entry, getDirectory(entry.directoryUri), newName);
    },
    async moveFile(entry, { uri }) {
      const target = getDirectory(uri);
      if (target.volumeId !== getDirectory(entry.directoryUri).volumeId) {
        throw new AppError('move_unsupported', `${uri} is on another volume`);
      }
      return relocateFile(entry, target, entry.name);
    },
    async copyFile(entry, { uri }, newName) {
      const { bytes } = getFile(entry);
      const target = getDirectory(uri);
      assertNameAvailable(target, newName);
      const writtenBytes = bytes.slice(0, target.freeBytes ?? bytes.length);
      const copy = target.writeFile(newName, writtenBytes, Date.now());
      if (target.freeBytes !== null) target.freeBytes -= writtenBytes.length;
      if (writtenBytes.length < bytes.length) {
        throw new AppError('storage_full', `${uri} has no free space`);
      }
      return createEntry(target, copy);
    },
    async deleteFile(entry) {
      const { bytes } = getFile(entry);
      const directory = getDirectory(entry.directoryUri);
      directory.removeFile(entry.name);
      if (directory.freeBytes !== null) directory.freeBytes += bytes.length;
    },
    getFreeSpace: async ({ uri }) => getDirectory(uri).freeBytes,
    getLocationAccess: async () => locationAccess,
    requestLocationAccess: async () => locationAccess,
    openImageSource: async ({ uri }) => ({ uri, releaseSource() {} }),
  };
}
