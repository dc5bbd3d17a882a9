import type { TaskControl } from '@/lib/task';

/** A directory that the user granted. Picking it again yields the same `uri`. */
export interface Directory {
  uri: string;
  /** Display name; the `uri` is never shown. */
  name: string;
}

export interface FileEntry {
  /** Opaque. It can change when the file is renamed or moved. */
  uri: string;
  directoryUri: string;
  name: string;
  /** Bytes. */
  size: number;
  /** Unix time in milliseconds; 0 when the platform reports none. */
  modifiedAt: number;
}

export interface DirectoryListing {
  /** The regular files that `includeFile` accepted, in any order. */
  files: FileEntry[];
  /** The number of regular files, accepted or not. */
  fileCount: number;
  /** The name of every file and subdirectory. */
  entryNames: string[];
  /** False when the storage provider does not support renaming. */
  canRename: boolean;
}

/**
 * Whether reads return a photo's GPS tags. Unless it is `granted`, a byte copy
 * can have those tags zeroed while its size stays the same.
 */
export type LocationAccess = 'granted' | 'requestable' | 'unavailable';

export interface ImageSource {
  uri: string;
  /** Present when the URI holds a resource. */
  releaseSource?(): void;
}

/**
 * Storage operations on granted directories.
 *
 * - Every rejection is an `AppError`. A revoked grant or a removed volume is
 *   `access_expired`, never an empty listing or a missing file.
 * - No operation replaces an entry: an existing name is `name_taken`.
 * - A write that resolves returns the entry that the platform really made.
 * - A write that rejects with `name_taken`, `name_rejected` or
 *   `move_unsupported` changed nothing. After any other code it may have taken
 *   effect, wholly or in part.
 */
export interface FileStore {
  /** Number of calls to keep pending for the best throughput. */
  readonly concurrency: number;

  /** Renews a stored grant. May prompt, so call it from a user gesture. */
  requestAccess(directory: Directory): Promise<void>;

  /** Never prompts. Rejects with `directory_too_large` or `aborted`. */
  listDirectory(
    directory: Directory,
    includeFile: (name: string) => boolean,
    control?: TaskControl,
  ): Promise<DirectoryListing>;

  /**
   * Verifies access before a series of writes to `directory`. A store that
   * cannot look up a single name refreshes its name index here, as it does in
   * `listDirectory`; one of the two must precede `statFile` and every write.
   */
  prepareDirectory(directory: Directory): Promise<void>;

  /** Current metadata of the file `name`, or null when there is none. */
  statFile(directory: Directory, name: string): Promise<FileEntry | null>;

  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(
    file: FileEntry,
    offset: number,
    length: number,
  ): Promise<Uint8Array>;

  /**
   * Renames in place, keeping content and modification time. `newName` must
   * have a different name key than `file.name` (see `getNameKey`).
   */
  renameFile(file: FileEntry, newName: string): Promise<FileEntry>;

  /**
   * Moves with the platform's own operation, keeping `file.name`. Rejects with
   * `move_unsupported` when there is none between the two directories.
   */
  moveFile(file: FileEntry, targetDirectory: Directory): Promise<FileEntry>;

  /** Streams a copy. A rejection can leave a partial file named `newName`. */
  copyFile(
    file: FileEntry,
    targetDirectory: Directory,
    newName: string,
  ): Promise<FileEntry>;

  /** Deletes a regular file, never a directory. */
  deleteFile(file: FileEntry): Promise<void>;

  /** Free bytes on the volume of `directory`, or null when unknown. */
  getFreeSpace(directory: Directory): Promise<number | null>;

  getLocationAccess(): Promise<LocationAccess>;

  /** Shows the system permission prompt, if any, and returns the new state. */
  requestLocationAccess(): Promise<LocationAccess>;

  /** Returns a URI that an image component can display until it is released. */
  openImageSource(file: FileEntry): Promise<ImageSource>;
}

export interface FileServices {
  fileStore: FileStore;
  directoryPicker: DirectoryPicker;
}

export type DirectoryRole = 'source' | 'target';

export interface DirectoryPicker {
  /** True in a browser without the File System Access API. */
  isUnsupported?: boolean;
  /** Resolves to null on cancel. Rejects with `access_denied` on denial. */
  pickDirectory(role: DirectoryRole): Promise<Directory | null>;
}
