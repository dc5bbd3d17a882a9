import { AppError } from '@/lib/appError';
import type { DirectoryPicker } from '../types';
import { getErrorName } from './browserErrors';
import type { DirectoryHandles } from './directoryHandles';

export function createBrowserDirectoryPicker(
  handles: DirectoryHandles,
): DirectoryPicker {
  const isUnsupported = typeof window.showDirectoryPicker !== 'function';
  return {
    isUnsupported,
    async pickDirectory(role) {
      if (isUnsupported) {
        throw new AppError(
          'browser_unsupported',
          'showDirectoryPicker is undefined',
        );
      }

      let handle: FileSystemDirectoryHandle;
      try {
        handle = await window.showDirectoryPicker({
          id: role,
          mode: 'readwrite',
        });
      } catch (cause) {
        if (getErrorName(cause) === 'AbortError') return null;
        throw new AppError('access_denied', 'showDirectoryPicker rejected', {
          cause,
        });
      }

      const permission = await handle.requestPermission({ mode: 'readwrite' });
      if (permission !== 'granted') {
        throw new AppError(
          'access_denied',
          `readwrite permission is "${permission}"`,
        );
      }
      return handles.saveHandle(handle);
    },
  };
}
