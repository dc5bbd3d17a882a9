import { assertEntryCount } from '@/files/entryLimit';
import type { FileEntry, FileStore } from '@/files/types';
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

export function createMemoryFileStore(fileSystem: MemoryFileSystem): FileStore {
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
    concurrency: 4,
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
      if (!target.writeCopy(newName, bytes)) {
        throw new AppError('storage_full', `${uri} has no free space`);
      }
      return createEntry(target, target.findFile(newName));
    },
    async deleteFile(entry) {
      getDirectory(entry.directoryUri).removeFile(getFile(entry).name);
    },
    getFreeSpace: async ({ uri }) => getDirectory(uri).freeBytes,
    getLocationAccess: async () => 'granted',
    requestLocationAccess: async () => 'granted',
    openImageSource: async ({ uri }) => ({ uri }),
  };
}
