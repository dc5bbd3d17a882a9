/** Codes are persisted in History: add new ones, but never rename one. */
export type ErrorCode =
  // Platform
  | 'browser_unsupported'
  | 'native_module_missing'
  | 'already_open'
  // Directory
  | 'access_denied'
  | 'access_expired'
  | 'directory_too_large'
  | 'directory_loading'
  | 'rename_unsupported'
  | 'move_unsupported'
  | 'storage_full'
  // File
  | 'file_missing'
  | 'file_changed'
  | 'name_taken'
  | 'name_rejected'
  | 'copy_incomplete'
  | 'delete_failed'
  | 'location_access_required'
  | 'io_failed'
  // Undo and recovery
  | 'original_name_taken'
  | 'different_file'
  | 'later_batch_pending'
  | 'both_names_taken'
  // Database
  | 'history_write_failed'
  | 'preset_name_taken'
  // Any operation
  | 'aborted'
  | 'unexpected';

/** `code` selects the text that users see; `message` is for developers. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export class InsufficientSpaceError extends AppError {
  readonly requiredBytes: number;
  readonly freeBytes: number;

  constructor(requiredBytes: number, freeBytes: number) {
    super(
      'storage_full',
      `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`,
    );
    this.requiredBytes = requiredBytes;
    this.freeBytes = freeBytes;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
