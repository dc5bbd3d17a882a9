import { createStore, entries, get, set } from 'idb-keyval';
import type { Directory } from '../types';

/** Persists granted handles, which have no path or other stable identifier. */
export interface DirectoryHandles {
  saveHandle(handle: FileSystemDirectoryHandle): Promise<Directory>;
  loadHandle(uri: string): Promise<FileSystemDirectoryHandle | undefined>;
}

export function createDirectoryHandles(): DirectoryHandles {
  const store = createStore('daymark-directories', 'handles');
  const handlesByUri = new Map<string, FileSystemDirectoryHandle | undefined>();

  async function findUri(handle: FileSystemDirectoryHandle) {
    for (const [uri, savedHandle] of await entries<
      string,
      FileSystemDirectoryHandle
    >(store)) {
      if (await savedHandle.isSameEntry(handle)) return uri;
    }
    return undefined;
  }

  return {
    async saveHandle(handle) {
      const uri = (await findUri(handle)) ?? `handle:${crypto.randomUUID()}`;
      await set(uri, handle, store);
      handlesByUri.set(uri, handle);
      return { uri, name: handle.name };
    },
    async loadHandle(uri) {
      if (!handlesByUri.has(uri)) handlesByUri.set(uri, await get(uri, store));
      return handlesByUri.get(uri);
    },
  };
}
