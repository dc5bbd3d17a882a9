import { AppError } from '@/lib/appError';
import { ignoreMissingFile } from '../missingFile';
import type { FileEntry, FileStore, LocationAccess } from '../types';
import { BrowserDirectory } from './browserDirectory';
import { convertBrowserError } from './browserErrors';
import { moveToDirectory, renameInDirectory } from './browserMove';
import type { DirectoryHandles } from './directoryHandles';
import { listBrowserDirectory } from './listBrowserDirectory';

/** Chrome on Android zeroes GPS tags on read, and a page cannot ask for them. */
async function getLocationAccess(): Promise<LocationAccess> {
  return navigator.userAgent.includes('Android') ? 'unavailable' : 'granted';
}

export function createBrowserFileStore(handles: DirectoryHandles): FileStore {
  const directoriesByUri = new Map<string, BrowserDirectory>();

  async function getDirectory(uri: string): Promise<BrowserDirectory> {
    const handle = await handles.loadHandle(uri);
    if (!handle)
      throw new AppError('access_expired', `no handle is stored for ${uri}`);

    let directory = directoriesByUri.get(uri);
    if (directory?.handle !== handle) {
      directory = new BrowserDirectory(uri, handle);
      directoriesByUri.set(uri, directory);
    }
    return directory;
  }

  async function runInDirectory<Result>(
    uri: string,
    operation: (directory: BrowserDirectory) => Promise<Result>,
  ): Promise<Result> {
    const directory = await getDirectory(uri);
    try {
      return await operation(directory);
    } catch (cause) {
      const error = convertBrowserError(cause);
      if (error.code === 'file_missing') await directory.assertExists();
      throw error;
    }
  }

  function runInBoth<Result>(
    file: FileEntry,
    targetUri: string,
    operation: (
      source: BrowserDirectory,
      target: BrowserDirectory,
    ) => Promise<Result>,
  ): Promise<Result> {
    return runInDirectory(file.directoryUri, (source) =>
      runInDirectory(targetUri, (target) => operation(source, target)),
    );
  }

  return {
    concurrency: 16,

    requestAccess: ({ uri }) =>
      runInDirectory(uri, async (directory) => {
        const permission = await directory.handle.requestPermission({
          mode: 'readwrite',
        });
        if (permission !== 'granted') {
          throw new AppError(
            'access_expired',
            `readwrite permission is "${permission}"`,
          );
        }
        await directory.assertExists();
      }),

    listDirectory({ uri }, includeFile, control = {}) {
      return runInDirectory(uri, (directory) =>
        listBrowserDirectory(directory, includeFile, control),
      );
    },

    prepareDirectory: ({ uri }) =>
      runInDirectory(uri, (directory) => directory.assertExists()),

    statFile: ({ uri }, name) =>
      runInDirectory(uri, (directory) => directory.statFile(name)).catch(
        ignoreMissingFile,
      ),

    readRange: (file, offset, length) =>
      runInDirectory(file.directoryUri, async (directory) => {
        const snapshot = await directory.getSnapshot(file.name);
        return new Uint8Array(
          await snapshot.slice(offset, offset + length).arrayBuffer(),
        );
      }),

    renameFile: (file, newName) =>
      runInDirectory(file.directoryUri, (directory) =>
        renameInDirectory(directory, file, newName),
      ),

    moveFile: (file, { uri }) =>
      runInBoth(file, uri, (source, target) =>
        moveToDirectory(source, file, target),
      ),

    copyFile: (file, { uri }, newName) =>
      runInBoth(file, uri, async (source, target) => {
        const snapshot = await source.getSnapshot(file.name);
        await target.assertNameFree(newName);
        const copyHandle = await target.handle.getFileHandle(newName, {
          create: true,
        });
        const stream = await copyHandle.createWritable();
        // The browser process streams the file; its bytes never enter the page.
        await stream.write(snapshot);
        await stream.close();
        return target.statFile(newName);
      }),

    deleteFile: (file) =>
      runInDirectory(file.directoryUri, (directory) =>
        directory.deleteFile(file.name),
      ),

    getFreeSpace: async () => null,
    getLocationAccess,
    requestLocationAccess: getLocationAccess,

    openImageSource: (file) =>
      runInDirectory(file.directoryUri, async (directory) => {
        const uri = URL.createObjectURL(await directory.getSnapshot(file.name));
        return { uri, releaseSource: () => URL.revokeObjectURL(uri) };
      }),
  };
}
