import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { BackHandler, PermissionsAndroid, Platform } from 'react-native';
import { createAndroidFileServices } from '@/files/android/androidFileServices';
import { queryClient } from '@/lib/queryClient';
import { useRenameFlow } from '@/rename/hooks/useRenameFlow';
import { createServices } from '@/services/createServices';
import { App } from '../../App';
import { writeFiles } from '../support/planning';
import { createSqlConnection } from '../support/sqlConnection';
import { createStorageFixture } from '../support/storageFixture';

notifyManager.setNotifyFunction((notify) => act(notify));
jest.setTimeout(120_000);
const WAIT_OPTIONS = { timeout: 30_000 };

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);

async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(
      await screen.findByRole(
        'button',
        { name, disabled: false },
        WAIT_OPTIONS,
      ),
    );
  }
}

async function launchApp({ quirks = {}, defaultMode = 'overwrite' } = {}) {
  const storage = createStorageFixture('android', quirks);
  writeFiles(storage.source, [
    'IMG_20170113_145833.jpg',
    { name: 'DSC-1234.jpg', exif: '2019:05:02 10:11:12' },
  ]);
  Directory.pickDirectoryAsync
    .mockReset()
    .mockResolvedValueOnce({
      uri: `${storage.provider.getTreeUri(storage.source)}/`,
    })
    .mockResolvedValueOnce({
      uri: `${storage.provider.getTreeUri(storage.target)}/`,
    });

  const services = await createServices(
    createAndroidFileServices(storage.provider.module),
    await createSqlConnection(),
  );
  await services.settingsStore.updateSettings({
    defaultMode,
    lastDirectory: null,
  });
  render(<App loadServices={async () => services} />);
  return storage;
}

beforeEach(() => {
  jest.clearAllMocks();
  queryClient.clear();
  useRenameFlow.setState(useRenameFlow.getInitialState());
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
});

it('renames from Home to Result', async () => {
  const { source } = await launchApp();

  await pressButtons('Choose folder', 'Next', 'Next', 'Run');
  await findText('2 files renamed');

  expect(source.listFileNames()).toEqual([
    '20170113_145833.jpg',
    '20190502_101112_DSC-1234.jpg',
  ]);
});

describe('during a run', () => {
  let finishRun;
  let backListeners;

  beforeEach(async () => {
    backListeners = jest.spyOn(BackHandler, 'addEventListener');
    const { provider } = await launchApp();
    const { renameDocument } = provider.module;
    const resumption = new Promise((resolve) => {
      finishRun = resolve;
    });
    provider.module.renameDocument = (uri, name) =>
      resumption.then(() => renameDocument(uri, name));
    await pressButtons('Choose folder', 'Next', 'Next', 'Run');
    await findText('Renaming');
  });

  afterEach(async () => {
    finishRun();
    await findText('2 files renamed');
  });

  it('ignores the system Back button', () => {
    const [, handleBack] = backListeners.mock.calls.at(-1);

    act(() => void handleBack());

    expect(screen.getByText('Renaming')).toBeOnTheScreen();
  });

  it('keeps the screen awake', () => {
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });
});

it('explains the location permission, and asks again before a copy without it', async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  const requestPermission = jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('denied');
  const { target } = await launchApp({ defaultMode: 'copy' });

  await pressButtons(
    'Choose folder',
    'Next',
    'Choose target folder',
    'Next',
    'Run',
    'Continue',
  );
  await findText('Copies will lose their location');
  expect(requestPermission).toHaveBeenCalledWith(
    'android.permission.ACCESS_MEDIA_LOCATION',
  );
  expect(target.listFileNames()).toEqual([]);

  await pressButtons('Copy without location');
  expect(await findText('2 files copied')).toBeOnTheScreen();
});

it('offers Copy when the provider cannot rename', async () => {
  await launchApp({ quirks: { supportsRename: false } });

  await pressButtons('Choose folder', 'Next', 'Next');
  await findText(/does not allow renaming/);
  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();

  await pressButtons('Use Copy');
  expect(await findText('Choose target folder')).toBeOnTheScreen();
});

it('reports a revoked grant for the last directory', async () => {
  const { source } = await launchApp();
  await pressButtons('Choose folder', 'Back');
  source.isAccessible = false;

  await pressButtons('Open last folder Camera');

  expect(
    await findText('Folder access expired, choose it again.'),
  ).toBeOnTheScreen();
});

it('explains a build without the native module', async () => {
  render(<App loadServices={async () => createAndroidFileServices()} />);

  expect(await findText(/Expo Go cannot rename files/)).toBeOnTheScreen();
});
