import { Directory } from 'expo-file-system';
import { AppError } from '@/lib/appError';
import { getNativeErrorCode } from './nativeErrors';

/** The codes of Android and iOS. */
const CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Shows the phone's directory picker. Resolves to null on cancel. */
export async function showSystemPicker(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (cause) {
    if (CANCEL_CODES.includes(getNativeErrorCode(cause))) return null;
    throw new AppError('access_denied', 'pickDirectoryAsync rejected', {
      cause,
    });
  }
}
