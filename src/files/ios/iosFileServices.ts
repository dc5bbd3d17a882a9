import { showSystemPicker } from '../systemPicker';
import type { FileServices } from '../types';
import { createIosFileStore } from './iosFileStore';

export function createIosFileServices(): FileServices {
  const grantedUris = new Set<string>();
  return {
    fileStore: createIosFileStore(grantedUris),
    directoryPicker: {
      async pickDirectory() {
        const directory = await showSystemPicker();
        if (!directory) return null;
        grantedUris.add(directory.uri);
        return { uri: directory.uri, name: directory.name };
      },
    },
  };
}
