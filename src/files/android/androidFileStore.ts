import { AppError, getErrorCode } from '@/lib/appError';
import { throwIfAborted } from '@/lib/task';
import { splitFileName } from '../fileName';
import { ignoreMissingFile } from '../missingFile';
import type { FileEntry, FileStore } from '../types';
import { DocumentIndex } from './documentIndex';
import type { DocumentEntry, DocumentTreeModule } from './documentTreeModule';
import { createLiveNameCheck } from './liveNameCheck';
import {
  assertTreeAccessible,
  callProvider,
  listDocuments,
} from './providerCalls';

export type LocationPermission = Pick<
  FileStore,
  'getLocationAccess' | 'requestLocationAccess'
>;

const LOCAL_STORAGE_AUTHORITY = 'com.android.externalstorage.documents';

function createEntry(directoryUri: string, document: DocumentEntry): FileEntry {
  const { uri, name, size, modifiedAt } = document;
  return { uri, directoryUri, name, size, modifiedAt };
}

/** The provider answers a taken name with `name (1)` instead of an error. */
function isSubstituteName(actualName: string, requestedName: string): boolean {
  return actualName.startsWith(`${splitFileName(requestedName).baseName} (`);
}

function getAuthority(contentUri: string): string | undefined {
  return contentUri.split('/')[2];
}

export function createAndroidFileStore(
  module: DocumentTreeModule,
  locationPermission: LocationPermission,
): FileStore {
  const indexesByUri = new Map<string, DocumentIndex>();

  const checkLiveName = createLiveNameCheck(module);

  /** Android's own provider never replaces, so the index suffices. Others might. */
  async function assertNameFree(treeUri: string, name: string) {
    getIndex(treeUri).assertNameFree(name);
    if (getAuthority(treeUri) !== LOCAL_STORAGE_AUTHORITY)
      await checkLiveName(treeUri, name);
  }

  function getIndex(treeUri: string): DocumentIndex {
    const index = indexesByUri.get(treeUri);
    if (!index)
      throw new AppError(
        'unexpected',
        `prepareDirectory was not called for ${treeUri}`,
      );
    return index;
  }

  async function refreshIndex(treeUri: string): Promise<DocumentEntry[]> {
    const documents = await listDocuments(module, treeUri);
    indexesByUri.set(treeUri, new DocumentIndex(documents));
    return documents;
  }

  function recordRelocation(
    file: FileEntry,
    treeUri: string,
    result: DocumentEntry,
  ): FileEntry {
    getIndex(file.directoryUri).removeDocument(file.name);
    getIndex(treeUri).addDocument(result);
    return createEntry(treeUri, result);
  }

  function statDocument(treeUri: string, uri: string) {
    return callProvider(module, [treeUri], module.statDocument(uri)).catch(
      ignoreMissingFile,
    );
  }

  async function renameDocument(
    file: FileEntry,
    name: string,
  ): Promise<FileEntry> {
    const result = await callProvider(
      module,
      [file.directoryUri],
      module.renameDocument(file.uri, name),
    );
    return recordRelocation(file, file.directoryUri, result);
  }

  return {
    ...locationPermission,
    concurrency: 4,

    requestAccess: ({ uri }) => assertTreeAccessible(module, uri),

    async listDirectory({ uri }, includeFile, control) {
      const documents = await refreshIndex(uri);
      throwIfAborted(control?.signal);
      const files = documents.filter(({ isDirectory }) => !isDirectory);
      return {
        files: files
          .filter(({ name }) => includeFile(name))
          .map((file) => createEntry(uri, file)),
        fileCount: files.length,
        entryNames: documents.map(({ name }) => name),
        canRename:
          files.length === 0 ||
          files.some(({ supportsRename }) => supportsRename),
      };
    },

    async prepareDirectory({ uri }) {
      await refreshIndex(uri);
    },

    async statFile({ uri }, name) {
      const indexed = getIndex(uri).findFile(name);
      const document = indexed && (await statDocument(uri, indexed.uri));
      // A provider with stable identifiers keeps the URI when another app renames.
      return document?.name === name ? createEntry(uri, document) : null;
    },

    readRange: (file, offset, length) =>
      callProvider(
        module,
        [file.directoryUri],
        module.readRange(file.uri, offset, length),
      ),

    async renameFile(file, newName) {
      await assertNameFree(file.directoryUri, newName);
      const result = await renameDocument(file, newName);
      if (!isSubstituteName(result.name, newName)) return result;

      await renameDocument(result, file.name);
      throw new AppError('name_taken', `provider substituted "${result.name}"`);
    },

    async moveFile(file, { uri: targetUri }) {
      const sourceUri = file.directoryUri;
      const isSupported =
        getAuthority(sourceUri) === getAuthority(targetUri) &&
        getIndex(sourceUri).findFile(file.name)?.supportsMove;
      if (!isSupported)
        throw new AppError(
          'move_unsupported',
          `no native move to ${targetUri}`,
        );

      await assertNameFree(targetUri, file.name);
      try {
        const result = await callProvider(
          module,
          [sourceUri, targetUri],
          module.moveDocument(file.uri, sourceUri, targetUri),
        );
        return recordRelocation(file, targetUri, result);
      } catch (cause) {
        // Across volumes or grants the provider fails although it sets the flag.
        const isUnmoved =
          getErrorCode(cause) !== 'access_expired' &&
          (await statDocument(sourceUri, file.uri));
        if (!isUnmoved) throw cause;
        throw new AppError(
          'move_unsupported',
          `moveDocument to ${targetUri} failed`,
          { cause },
        );
      }
    },

    async copyFile(file, { uri: targetUri }, newName) {
      getIndex(targetUri).assertNameFree(newName);
      const copy = await callProvider(
        module,
        [file.directoryUri, targetUri],
        module.copyDocument(file.uri, targetUri, newName),
      );
      getIndex(targetUri).addDocument(copy);
      return createEntry(targetUri, copy);
    },

    async deleteFile(file) {
      await callProvider(
        module,
        [file.directoryUri],
        module.deleteDocument(file.uri),
      );
      getIndex(file.directoryUri).removeDocument(file.name);
    },

    async getFreeSpace({ uri }) {
      // A network provider would download the file and report the cache's volume.
      if (getAuthority(uri) !== LOCAL_STORAGE_AUTHORITY) return null;
      try {
        const document =
          getIndex(uri).findAnyFile() ?? (await module.statTree(uri));
        return await module.getFreeSpace(document.uri);
      } catch {
        // An empty directory may offer no document that can be opened.
        return null;
      }
    },

    openImageSource: async ({ uri }) => ({ uri }),
  };
}
