import { AppError } from '@/lib/appError';
import { getNameKey } from '../fileName';
import type { DocumentEntry } from './documentTreeModule';

/**
 * The names of one directory. A documents provider cannot look up a name, so the
 * index is built from a listing and updated with each write.
 */
export class DocumentIndex {
  private readonly documentsByName = new Map<string, DocumentEntry>();
  private readonly nameKeys = new Set<string>();

  constructor(documents: readonly DocumentEntry[]) {
    for (const document of documents) this.addDocument(document);
  }

  addDocument(document: DocumentEntry): void {
    this.documentsByName.set(document.name, document);
    this.nameKeys.add(getNameKey(document.name));
  }

  removeDocument(name: string): void {
    this.documentsByName.delete(name);
    this.nameKeys.delete(getNameKey(name));
  }

  findFile(name: string): DocumentEntry | undefined {
    const document = this.documentsByName.get(name);
    return document?.isDirectory ? undefined : document;
  }

  findAnyFile(): DocumentEntry | undefined {
    return [...this.documentsByName.values()].find(
      ({ isDirectory }) => !isDirectory,
    );
  }

  /** Some providers replace the existing file, so this precedes every write. */
  assertNameFree(name: string): void {
    if (this.documentsByName.has(name) || this.nameKeys.has(getNameKey(name))) {
      throw new AppError('name_taken', `"${name}" exists in the directory`);
    }
  }
}
