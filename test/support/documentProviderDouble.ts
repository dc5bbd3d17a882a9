import { splitFileName } from '@/files/fileName';
import type { MemoryDirectory, MemoryFileSystem } from './memoryFileSystem';

/** Stands for the GPS tags in a file's content. */
export const GPS_TAG = 'GPS:48.1,11.5';

const DEFAULT_QUIRKS = {
  /** Android 9 throws from a rename that succeeded. */
  throwsAfterRename: false,
  /** A third-party provider. Otherwise a taken name becomes `name (1)`. */
  replacesTakenName: false,
  supportsRename: true,
  supportsMove: true,
  hasLocationPermission: true,
  /** How an inaccessible tree fails: a revoked grant, or ERR_NOT_FOUND for a removed card. */
  inaccessibleCode: 'ERR_ACCESS_DENIED',
  isLoading: false,
};

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

function zeroGpsTag(bytes: Uint8Array) {
  const index = Buffer.from(bytes).indexOf(GPS_TAG);
  return index < 0
    ? bytes
    : bytes.slice().fill(0, index, index + GPS_TAG.length);
}

/**
 * Imitates `modules/document-tree` over Android's storage provider. `callCounts`
 * counts the provider calls that the Kotlin functions would make.
 */
export function createDocumentProviderDouble(
  fileSystem: MemoryFileSystem,
  overrides = {},
) {
  const quirks = { ...DEFAULT_QUIRKS, ...overrides };
  const callCounts = { list: 0, query: 0, open: 0, write: 0 };

  function getTreeUri(directory: MemoryDirectory) {
    const authority = quirks.replacesTakenName
      ? 'com.example.documents'
      : 'com.android.externalstorage.documents';
    return `content://${authority}/tree/${directory.name}`;
  }

  function getDirectory(uri: string) {
    const [name] = uri.split('/tree/')[1].split('/document/');
    const directory = fileSystem.directories.find((item) => item.name === name);
    if (!directory?.isAccessible)
      throw createNativeError(quirks.inaccessibleCode);
    return directory;
  }

  function getFile(uri: string) {
    const name = Buffer.from(uri.split('/document/')[1], 'hex').toString();
    const file = getDirectory(uri).findFile(name);
    if (!file) throw createNativeError('ERR_NOT_FOUND');
    return file;
  }

  /** The URI changes with the name, and FAT keeps times in steps of two seconds. */
  function describeEntry(directory: MemoryDirectory, name: string) {
    const file = directory.findFile(name);
    return {
      uri: `${getTreeUri(directory)}/document/${Buffer.from(name).toString('hex')}`,
      name: file?.name ?? name,
      isDirectory: !file,
      size: file?.bytes.length ?? 0,
      modifiedAt: Math.floor((file?.modifiedAt ?? 0) / 2000) * 2000,
      supportsRename: quirks.supportsRename,
      supportsMove: quirks.supportsMove,
    };
  }

  function queryEntry(directory: MemoryDirectory, name: string) {
    callCounts.query += 1;
    return describeEntry(directory, name);
  }

  function readContent(uri: string) {
    callCounts.open += 1;
    const { bytes } = getFile(uri);
    return quirks.hasLocationPermission ? bytes : zeroGpsTag(bytes);
  }

  function chooseName(directory: MemoryDirectory, requestedName: string) {
    const { baseName, extension } = splitFileName(requestedName);
    let name = requestedName;
    for (
      let number = 1;
      directory.hasEntry(name) && !quirks.replacesTakenName;
      number += 1
    ) {
      name = `${baseName} (${number}).${extension}`;
    }
    return name;
  }

  function relocateFile(uri: string, target: MemoryDirectory, name: string) {
    callCounts.write += 1;
    const file = getFile(uri);
    getDirectory(uri).removeFile(file.name);
    target.writeFile(name, file.bytes, file.modifiedAt);
  }

  const module = {
    statTree: async (treeUri) =>
      queryEntry(getDirectory(treeUri), getDirectory(treeUri).name),
    statDocument: async (uri) =>
      queryEntry(getDirectory(uri), getFile(uri).name),
    readRange: async (uri, offset, length) =>
      readContent(uri).slice(offset, offset + length),

    async listChildren(treeUri, maxCount) {
      callCounts.list += 1;
      const directory = getDirectory(treeUri);
      const names = [
        ...directory.listFileNames(),
        ...directory.subdirectoryNames,
      ];
      return {
        totalCount: names.length,
        documents:
          names.length > maxCount
            ? []
            : names.map((name) => describeEntry(directory, name)),
        isLoading: quirks.isLoading,
      };
    },

    async renameDocument(uri, requestedName) {
      const directory = getDirectory(uri);
      if (!quirks.supportsRename) throw createNativeError('ERR_UNSUPPORTED');
      const name = chooseName(directory, requestedName);
      relocateFile(uri, directory, name);
      if (quirks.throwsAfterRename) throw createNativeError('ERR_NOT_FOUND');
      return queryEntry(directory, name);
    },

    async moveDocument(uri, sourceTreeUri, targetTreeUri) {
      const target = getDirectory(targetTreeUri);
      const { name } = getFile(uri);
      const isRefused = target.hasEntry(name) && !quirks.replacesTakenName;
      if (
        isRefused ||
        target.volumeId !== getDirectory(sourceTreeUri).volumeId
      ) {
        throw createNativeError('ERR_PROVIDER');
      }
      relocateFile(uri, target, name);
      return queryEntry(target, name);
    },

    /** The module passes application/octet-stream, so no extension is appended. */
    async copyDocument(uri, targetTreeUri, requestedName) {
      const bytes = readContent(uri);
      const target = getDirectory(targetTreeUri);
      const name = chooseName(target, requestedName);
      callCounts.write += 1;
      if (!target.writeCopy(name, bytes))
        throw createNativeError('ERR_STORAGE_FULL');
      return queryEntry(target, name);
    },

    async deleteDocument(uri) {
      callCounts.write += 1;
      getDirectory(uri).removeFile(getFile(uri).name);
    },

    async getFreeSpace(uri) {
      const { freeBytes } = getDirectory(uri);
      if (freeBytes === null) throw createNativeError('ERR_PROVIDER');
      return freeBytes;
    },
  };
  return { module, quirks, callCounts, getTreeUri };
}
