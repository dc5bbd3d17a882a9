import { getErrorCode } from '@/lib/appError';

/** Rejection handler that maps `file_missing` to null and rethrows other errors. */
export function ignoreMissingFile(error: unknown): null {
  if (getErrorCode(error) === 'file_missing') return null;
  throw error;
}
