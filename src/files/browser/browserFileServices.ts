import type { FileServices } from '../types';
import { createBrowserDirectoryPicker } from './browserDirectoryPicker';
import { createBrowserFileStore } from './browserFileStore';
import { createDirectoryHandles } from './directoryHandles';

export function createBrowserFileServices(
  handles = createDirectoryHandles(),
): FileServices {
  return {
    fileStore: createBrowserFileStore(handles),
    directoryPicker: createBrowserDirectoryPicker(handles),
  };
}
