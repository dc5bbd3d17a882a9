import { AppError } from '@/lib/appError';

export const MAX_ENTRY_COUNT = 200_000;

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new AppError(
      'directory_too_large',
      `entryCount ${entryCount} exceeds ${MAX_ENTRY_COUNT}`,
    );
  }
}
