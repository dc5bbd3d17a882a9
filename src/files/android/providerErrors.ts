import { AppError, type ErrorCode } from '@/lib/appError';
import { getNativeErrorCode } from '../nativeErrors';
import type { DocumentTreeModule } from './documentTreeModule';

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
export async function throwProviderError(
  module: DocumentTreeModule,
  treeUris: string[],
  cause: unknown,
): Promise<never> {
  for (const treeUri of treeUris) await assertTreeAccessible(module, treeUri);
  const code = CODES_BY_NATIVE_CODE[getNativeErrorCode(cause)] ?? 'io_failed';
  throw new AppError(code, String(cause), { cause });
}
