import { AppError } from '@/lib/appError';
import type { FileEntry } from '../types';
import { getErrorName } from './browserErrors';

/** A directory handle with caches, since each lookup is a call to the browser process. */
export class BrowserDirectory {
  readonly uri: string;
  readonly handle: FileSystemDirectoryHandle;
  readonly urisOnOtherVolumes = new Set<string>();
  private readonly fileHandles = new Map<string, FileSystemFileHandle>();
  private readonly snapshots = new Map<string, File>();
  private knownEntryName: string | undefined;

  constructor(uri: string, handle: FileSystemDirectoryHandle) {
    this.uri = uri;
    this.handle = handle;
  }

  cacheFileHandle(fileHandle: FileSystemFileHandle): void {
    this.fileHandles.set(fileHandle.name, fileHandle);
    this.knownEntryName = fileHandle.name;
  }

  evictFile(name: string): void {
    this.fileHandles.delete(name);
    this.snapshots.delete(name);
  }

  async getFileHandle(name: string): Promise<FileSystemFileHandle> {
    const fileHandle =
      this.fileHandles.get(name) ?? (await this.handle.getFileHandle(name));
    this.fileHandles.set(name, fileHandle);
    return fileHandle;
  }

  /** The `File` of the last `statFile` call; it is unreadable once the file changes. */
  async getSnapshot(name: string): Promise<File> {
    return (
      this.snapshots.get(name) ?? (await this.getFileHandle(name)).getFile()
    );
  }

  async statFile(name: string): Promise<FileEntry> {
    const snapshot = await (await this.getFileHandle(name)).getFile();
    this.snapshots.set(name, snapshot);
    return this.createEntry(name, snapshot.size, snapshot.lastModified);
  }

  createEntry(name: string, size: number, modifiedAt: number): FileEntry {
    return {
      uri: `${this.uri}/${name}`,
      directoryUri: this.uri,
      name,
      size,
      modifiedAt,
    };
  }

  async deleteFile(name: string): Promise<void> {
    this.evictFile(name);
    // The lookup rejects for a directory, which `removeEntry` would delete.
    await this.handle.getFileHandle(name);
    await this.handle.removeEntry(name);
  }

  async hasEntry(name: string): Promise<boolean> {
    try {
      await this.handle.getFileHandle(name);
      return true;
    } catch (error) {
      if (getErrorName(error) === 'NotFoundError') return false;
      if (getErrorName(error) === 'TypeMismatchError') return true;
      throw error;
    }
  }

  /** `move` and `createWritable` replace silently, so this precedes each of them. */
  async assertNameFree(name: string): Promise<void> {
    if (await this.hasEntry(name)) {
      throw new AppError('name_taken', `"${name}" exists in ${this.uri}`);
    }
  }

  /** A missing file and a removed volume both raise `NotFoundError`. */
  async assertExists(): Promise<void> {
    try {
      // Iterating makes the browser read the whole directory, so try a lookup first.
      if (this.knownEntryName && (await this.hasEntry(this.knownEntryName)))
        return;
      this.knownEntryName = (await this.handle.keys().next()).value;
    } catch (cause) {
      throw new AppError('access_expired', `${this.uri} is not readable`, {
        cause,
      });
    }
  }
}
