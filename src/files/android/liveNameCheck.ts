import { DocumentIndex } from './documentIndex';
import type { DocumentTreeModule } from './documentTreeModule';
import { listDocuments } from './providerCalls';

/**
 * Returns a function that checks a name against a new listing. Concurrent checks
 * of one directory share the listing.
 */
export function createLiveNameCheck(module: DocumentTreeModule) {
  const pendingIndexes = new Map<string, Promise<DocumentIndex>>();

  function readIndex(treeUri: string) {
    return listDocuments(module, treeUri)
      .then((documents) => new DocumentIndex(documents))
      .finally(() => pendingIndexes.delete(treeUri));
  }

  return async (treeUri: string, name: string): Promise<void> => {
    const pendingIndex = pendingIndexes.get(treeUri) ?? readIndex(treeUri);
    pendingIndexes.set(treeUri, pendingIndex);
    (await pendingIndex).assertNameFree(name);
  };
}
