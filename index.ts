import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { openBrowserConnection } from '@/database/openBrowserConnection';
import { openConnection } from '@/database/openConnection';
import { createAndroidFileServices } from '@/files/android/androidFileServices';
import { createBrowserFileServices } from '@/files/browser/browserFileServices';
import { createIosFileServices } from '@/files/ios/iosFileServices';
import { createServices } from '@/services/createServices';
import { App } from './App';

async function loadServices() {
  switch (Platform.OS) {
    case 'android':
      return createServices(
        createAndroidFileServices(),
        await openConnection(),
      );
    case 'ios':
      return createServices(createIosFileServices(), await openConnection());
    default:
      return createServices(
        createBrowserFileServices(),
        await openBrowserConnection(),
      );
  }
}

registerRootComponent(() => createElement(App, { loadServices }));
