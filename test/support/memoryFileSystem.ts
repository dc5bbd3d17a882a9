import { getNameKey } from '@/files/fileName';

export interface MemoryFile {
  name: string;
  bytes: Uint8Array;
  modifiedAt: number;
}

const DEFAULT_MODIFIED_AT = Date.UTC(2021, 5, 15, 12, 0, 0);

/** A directory whose lookups ignore letter case and Unicode form. */
export class MemoryDirectory {
  readonly uri: string;
  readonly name: string;
  readonly subdirectoryNames: string[] = [];
  isAccessible = true;
  /** Null when the free space is unknown and unlimited. */
  freeBytes: number | null = null;
  /** A native move works only between directories with the same `volumeId`. */
  volumeId = 'primary';
  private readonly filesByKey = new Map<string, MemoryFile>();

  constructor(name: string) {
    this.name = name;
    this.uri = `memory://${name}`;
  }

  /** Creates the file, or replaces the one with the same name key. */
  writeFile(
    name: string,
    content: Uint8Array | string = `content of ${name}`,
    modifiedAt = DEFAULT_MODIFIED_AT,
  ): MemoryFile {
    const bytes =
      typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const file = { name, bytes, modifiedAt };
    this.filesByKey.set(getNameKey(name), file);
    return file;
  }

  /** Writes as much of `bytes` as fits, and returns whether all of it did. */
  writeCopy(name: string, bytes: Uint8Array): boolean {
    const writtenBytes = bytes.slice(0, this.freeBytes ?? bytes.length);
    this.writeFile(name, writtenBytes, Date.now());
    if (this.freeBytes !== null) this.freeBytes -= writtenBytes.length;
    return writtenBytes.length === bytes.length;
  }

  findFile(name: string): MemoryFile | undefined {
    return this.filesByKey.get(getNameKey(name));
  }

  hasEntry(name: string): boolean {
    const key = getNameKey(name);
    return (
      this.filesByKey.has(key) ||
      this.subdirectoryNames.some((other) => getNameKey(other) === key)
    );
  }

  removeFile(name: string): void {
    this.filesByKey.delete(getNameKey(name));
  }

  listFiles(): MemoryFile[] {
    return [...this.filesByKey.values()];
  }

  /** Maps each file name to its content as Latin-1 text. */
  readContents(): Record<string, string> {
    return Object.fromEntries(
      this.listFiles().map(({ name, bytes }) => [
        name,
        Buffer.from(bytes).toString('latin1'),
      ]),
    );
  }

  listFileNames(): string[] {
    return this.listFiles()
      .map((file) => file.name)
      .sort();
  }
}

/** Backing storage shared by the in-memory store and the native test doubles. */
export class MemoryFileSystem {
  readonly directories: MemoryDirectory[] = [];

  createDirectory(name: string): MemoryDirectory {
    const directory = new MemoryDirectory(name);
    this.directories.push(directory);
    return directory;
  }
}
