import {
  getErrorCode,
  InsufficientSpaceError,
  type ErrorCode,
} from './appError';
import { formatBytes } from './format';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  browser_unsupported:
    'This browser cannot open folders. Use Chrome, Edge or another Chromium browser.',
  native_module_missing:
    'Expo Go cannot rename files. Install a full build of Daymark to open folders.',
  already_open:
    'Daymark is already open in another tab. Close that tab, then try again.',
  access_denied: 'Access needed to read and rename files',
  access_expired: 'Folder access expired, choose it again.',
  directory_too_large:
    'This folder has more than 200,000 items. Split it into smaller folders first.',
  directory_loading: 'This folder is still loading. Try again in a moment.',
  rename_unsupported:
    'This folder does not allow renaming. You can make renamed copies instead.',
  move_unsupported: 'Files cannot be moved between these two folders.',
  storage_full: 'The storage is full. Free some space and try again.',
  file_missing: 'The file is no longer in this folder.',
  file_changed: 'The file changed after the preview, so it was left alone.',
  name_taken: 'Another file has taken the new name since the preview.',
  name_rejected: 'This folder does not accept the new name.',
  copy_incomplete: 'The copy came out incomplete. The original is untouched.',
  delete_failed: 'The original could not be removed, so it was not moved.',
  location_access_required:
    'Moving this file could erase where it was taken, so it was left in place.',
  io_failed: 'The file could not be read or written.',
  original_name_taken:
    'Another file now has the old name. Move or rename that file, then undo again.',
  different_file:
    'The file with this name was edited or replaced, so it was left alone.',
  later_batch_pending:
    'A later batch changed this name. Undo that batch first.',
  both_names_taken:
    'Other files took both its old and its new name. The file is safe: look for it in both folders, where its name may start with “daymark-”.',
  history_write_failed: 'Could not save history',
  preset_name_taken: 'A preset with this name already exists.',
  aborted: 'Stopped before it finished.',
  unexpected: 'Something went wrong. Please try again.',
};

export function getErrorMessage(error: unknown): string {
  if (error instanceof InsufficientSpaceError) {
    return `Not enough space: ${formatBytes(error.requiredBytes)} needed, ${formatBytes(error.freeBytes)} free.`;
  }
  return ERROR_MESSAGES[getErrorCode(error)];
}
