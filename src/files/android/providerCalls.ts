import { AppError, type ErrorCode } from '@/lib/appError';
import { assertEntryCount, MAX_ENTRY_COUNT } from '../entryLimit';
import { getNativeErrorCode } from '../nativeErrors';
import type { DocumentEntry, DocumentTreeModule } from './documentTreeModule';

const CODES_BY_NATIVE_CODE: Record<string, ErrorCode> = {
  ERR_NOT_FOUND: 'file_missing',
  ERR_STORAGE_FULL: 'storage_full',
  ERR_UNSUPPORTED: 'rename_unsupported',
};

export async function assertTreeAccessible(
  module: DocumentTreeModule,
  treeUri: string,
): Promise<void> {
  await module.statTree(treeUri).catch((cause: unknown) => {
    throw new AppError('access_expired', `${treeUri} is not readable`, {
      cause,
    });
  });
}

/**
 * Providers report a removed card like a missing file, so the trees are checked
 * before the error of one document is believed.
 */
export async function callProvider<Result>(
  module: DocumentTreeModule,
  treeUris: string[],
  call: Promise<Result>,
): Promise<Result> {
  try {
    return await call;
  } catch (cause) {
    for (const treeUri of treeUris) await assertTreeAccessible(module, treeUri);
    const code = CODES_BY_NATIVE_CODE[getNativeErrorCode(cause)] ?? 'io_failed';
    throw new AppError(code, String(cause), { cause });
  }
}

/** Lists every document of the tree. Rejects when the listing is incomplete. */
export async function listDocuments(
  module: DocumentTreeModule,
  treeUri: string,
): Promise<DocumentEntry[]> {
  const listing = await callProvider(
    module,
    [treeUri],
    module.listChildren(treeUri, MAX_ENTRY_COUNT),
  );
  assertEntryCount(listing.totalCount);
  if (listing.isLoading)
    throw new AppError('directory_loading', `${treeUri} is partly listed`);
  if (listing.totalCount === 0) await assertTreeAccessible(module, treeUri);
  return listing.documents;
}
