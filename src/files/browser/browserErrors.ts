import { AppError, type ErrorCode } from '@/lib/appError';

const CODES_BY_ERROR_NAME: Record<string, ErrorCode> = {
  NotAllowedError: 'access_expired',
  SecurityError: 'access_expired',
  NotFoundError: 'file_missing',
  TypeMismatchError: 'file_missing',
  QuotaExceededError: 'storage_full',
  NotSupportedError: 'rename_unsupported',
  TypeError: 'name_rejected',
};

export function getErrorName(error: unknown): string {
  return error instanceof Error ? error.name : '';
}

export function convertBrowserError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  const code = CODES_BY_ERROR_NAME[getErrorName(cause)] ?? 'io_failed';
  return new AppError(code, String(cause), { cause });
}
