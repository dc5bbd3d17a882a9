import { createAndroidFileStore } from '@/files/android/androidFileStore';
import { createDocumentProviderDouble } from './documentProviderDouble';
import { createMemoryFileStore } from './memoryFileStore';
import { MemoryFileSystem } from './memoryFileSystem';

/**
 * Two directories behind the in-memory store or the Android store. `createFileStore`
 * passes the platform boundary through `wrap`, for fault injection.
 */
export function createStorageFixture(
  platform: 'memory' | 'android',
  quirks = {},
) {
  const fileSystem = new MemoryFileSystem();
  const provider = createDocumentProviderDouble(fileSystem, quirks);
  const getLocationAccess = async () =>
    provider.quirks.hasLocationPermission ? 'granted' : 'unavailable';

  return {
    fileSystem,
    provider,
    source: fileSystem.createDirectory('Camera'),
    target: fileSystem.createDirectory('Sorted'),
    grantDirectory: (directory) => ({
      uri:
        platform === 'android' ? provider.getTreeUri(directory) : directory.uri,
      name: directory.name,
    }),
    createFileStore: (wrap = (boundary) => boundary) =>
      platform === 'android'
        ? createAndroidFileStore(wrap(provider.module), {
            getLocationAccess,
            requestLocationAccess: getLocationAccess,
          })
        : wrap(createMemoryFileStore(fileSystem)),
  };
}
