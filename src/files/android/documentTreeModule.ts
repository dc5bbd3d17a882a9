export interface DocumentEntry {
  uri: string;
  name: string;
  isDirectory: boolean;
  size: number;
  /** Unix time in milliseconds; 0 when the provider reports none. */
  modifiedAt: number;
  supportsRename: boolean;
  supportsMove: boolean;
}

export interface DocumentListing {
  totalCount: number;
  /** Empty when `totalCount` exceeds the `maxCount` of the call. */
  documents: DocumentEntry[];
  /** True while a network provider has returned only part of the directory. */
  isLoading: boolean;
}

/**
 * The functions of `modules/document-tree`. They reject with `ERR_ACCESS_DENIED`,
 * `ERR_NOT_FOUND`, `ERR_UNSUPPORTED`, `ERR_STORAGE_FULL` or `ERR_PROVIDER`.
 */
export interface DocumentTreeModule {
  statTree(treeUri: string): Promise<DocumentEntry>;
  listChildren(treeUri: string, maxCount: number): Promise<DocumentListing>;
  statDocument(uri: string): Promise<DocumentEntry>;
  readRange(uri: string, offset: number, length: number): Promise<Uint8Array>;
  renameDocument(uri: string, name: string): Promise<DocumentEntry>;
  moveDocument(
    uri: string,
    sourceTreeUri: string,
    targetTreeUri: string,
  ): Promise<DocumentEntry>;
  copyDocument(
    uri: string,
    targetTreeUri: string,
    name: string,
  ): Promise<DocumentEntry>;
  deleteDocument(uri: string): Promise<void>;
  /** Free bytes on the volume that holds the document. */
  getFreeSpace(uri: string): Promise<number>;
}
