import { requireOptionalNativeModule } from 'expo';
import { AppError } from '@/lib/appError';
import { showSystemPicker } from '../systemPicker';
import type { FileServices } from '../types';
import { createAndroidFileStore } from './androidFileStore';
import type { DocumentTreeModule } from './documentTreeModule';
import { locationPermission } from './locationPermission';

export function createAndroidFileServices(
  module = requireOptionalNativeModule<DocumentTreeModule>('DocumentTree'),
): FileServices {
  if (!module)
    throw new AppError('native_module_missing', 'DocumentTree is not linked');

  return {
    fileStore: createAndroidFileStore(module, locationPermission),
    directoryPicker: {
      async pickDirectory() {
        const directory = await showSystemPicker();
        if (!directory) return null;

        // expo-file-system appends a slash, and derives `name` from the URI.
        const uri = directory.uri.replace(/\/$/, '');
        const { name } = await module.statTree(uri).catch((cause: unknown) => {
          throw new AppError('access_denied', `${uri} is not readable`, {
            cause,
          });
        });
        return { uri, name };
      },
    },
  };
}
