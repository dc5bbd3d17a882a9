/** Chromium implements `move`, which the published type definitions omit. */
interface FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}
