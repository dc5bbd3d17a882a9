import { createIosFileStore } from '@/files/ios/iosFileStore';
import { getFileUrl, mountFileSystem } from '../support/expoFileSystemDouble';
import {
  CONTRACT_CASES,
  createContractFiles,
} from '../support/fileStoreContract';
import { createStorageFixture } from '../support/storageFixture';

jest.mock('expo-file-system', () =>
  jest.requireActual('../support/expoFileSystemDouble'),
);

jest.mock('expo-file-system/legacy', () =>
  jest.requireActual('../support/expoFileSystemDouble'),
);

function createIosFixture() {
  const fixture = createStorageFixture('memory');
  mountFileSystem(fixture.fileSystem);
  return {
    ...fixture,
    createFileStore: () =>
      createIosFileStore(
        new Set(fixture.fileSystem.directories.map(getFileUrl)),
      ),
    grantDirectory: (directory) => ({
      uri: getFileUrl(directory),
      name: directory.name,
    }),
  };
}

function createStorage({ directories }) {
  const findDirectory = ({ name }) =>
    directories.find((directory) => directory.name === name);
  return {
    writeFile: (directory, name, text) =>
      findDirectory(directory).writeFile(name, text),
    removeFile: (directory, name) => findDirectory(directory).removeFile(name),
    createSubdirectory: (directory, name) =>
      findDirectory(directory).subdirectoryNames.push(name),
    removeDirectory(directory) {
      findDirectory(directory).isAccessible = false;
    },
    readFiles: (directory) => findDirectory(directory).readContents(),
  };
}

describe.each([
  ['in-memory store', () => createStorageFixture('memory')],
  ['Android store', () => createStorageFixture('android')],
  [
    'Android store on a card',
    () =>
      createStorageFixture('android', { inaccessibleCode: 'ERR_NOT_FOUND' }),
  ],
  [
    'Android store on a provider that replaces',
    () => createStorageFixture('android', { replacesTakenName: true }),
  ],
  ['iOS store', createIosFixture],
])('%s', (_, createFixture) => {
  it.each(Object.entries(CONTRACT_CASES))('%s', async (_title, runCase) => {
    const fixture = createFixture();
    const context = {
      expect,
      store: fixture.createFileStore(),
      source: fixture.grantDirectory(fixture.source),
      target: fixture.grantDirectory(fixture.target),
      storage: createStorage(fixture.fileSystem),
    };
    await createContractFiles(context);

    await runCase(context);
  });
});
