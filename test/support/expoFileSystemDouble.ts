/** Imitates the iOS side of expo-file-system's `File` and `Directory`. */
import type { MemoryDirectory, MemoryFileSystem } from './memoryFileSystem';

const VOLUME_URIS = {
  primary: 'file:///private/var/mobile/Containers/File%20Provider%20Storage/',
  card: 'file:///private/var/mobile/Library/LiveFiles/userfsd/CARD/',
};
let fileSystem: MemoryFileSystem;

export function mountFileSystem(mountedFileSystem: MemoryFileSystem) {
  fileSystem = mountedFileSystem;
}

export function getFileUrl(directory: MemoryDirectory) {
  return `${VOLUME_URIS[directory.volumeId]}${directory.name}/`;
}

export const FileMode = { ReadOnly: 'r' };

export async function getFreeDiskStorageAsync() {
  return 64e9;
}

export async function readDirectoryAsync(uri: string) {
  const { root } = new Directory(uri);
  if (!root) throw new Error('File is not readable');
  return [...root.listFileNames(), ...root.subdirectoryNames];
}

class FileSystemPath {
  uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  get name() {
    return decodeURIComponent(this.uri.split('/').at(-1));
  }

  /** The granted directory; undefined without permission. */
  get root() {
    return fileSystem.directories.find(
      (directory) =>
        directory.isAccessible && this.uri.startsWith(getFileUrl(directory)),
    );
  }
}

export class File extends FileSystemPath {
  get exists() {
    return this.root?.findFile(this.name) !== undefined;
  }

  private getContent() {
    if (!this.exists) throw new Error('No such file');
    return this.root.findFile(this.name);
  }

  private assertCreatable() {
    if (!this.root || this.root.hasEntry(this.name))
      throw new Error('Cannot create the destination');
  }

  info() {
    const { bytes, modifiedAt } = this.getContent();
    return { size: bytes.length, modificationTime: modifiedAt };
  }

  open(mode) {
    if (mode !== FileMode.ReadOnly)
      throw new Error(`mode ${mode} is not read-only`);
    const { bytes } = this.getContent();
    return {
      offset: 0,
      readBytes(length) {
        return bytes.slice(this.offset, this.offset + length);
      },
      close() {},
    };
  }

  async copy(destination: File) {
    destination.assertCreatable();
    if (
      !destination.root.writeCopy(destination.name, this.getContent().bytes)
    ) {
      throw new Error('The volume “Data” is out of space.');
    }
  }

  async move(destination: File) {
    destination.assertCreatable();
    const { bytes, modifiedAt } = this.getContent();
    this.root.removeFile(this.name);
    destination.root.writeFile(destination.name, bytes, modifiedAt);
    this.uri = destination.uri;
  }

  /** Like the real one, it also deletes a directory of that name. */
  delete() {
    const index = this.root.subdirectoryNames.indexOf(this.name);
    if (index >= 0) this.root.subdirectoryNames.splice(index, 1);
    this.root.removeFile(this.name);
  }
}

export class Directory extends FileSystemPath {
  get exists() {
    return Boolean(
      this.name ? this.root?.subdirectoryNames.includes(this.name) : this.root,
    );
  }
}
