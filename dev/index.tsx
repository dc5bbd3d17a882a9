import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { openBrowserConnection } from '@/database/openBrowserConnection';
import { createBrowserFileServices } from '@/files/browser/browserFileServices';
import { createDirectoryHandles } from '@/files/browser/directoryHandles';
import { createServices } from '@/services/createServices';
import { App } from '../App';
import { createSamplePicker } from './samplePicker';
import { SamplePickerSheet } from './SamplePickerSheet';

async function loadServices() {
  const handles = createDirectoryHandles();
  const { fileStore, directoryPicker } = createBrowserFileServices(handles);
  return createServices(
    {
      fileStore,
      directoryPicker: createSamplePicker(handles, directoryPicker),
    },
    await openBrowserConnection(),
  );
}

function DevApp() {
  return (
    <SafeAreaProvider>
      <App loadServices={loadServices} />
      <SamplePickerSheet />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
