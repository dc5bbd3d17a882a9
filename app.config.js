const { version } = require('./package.json');
const { light, dark } = require('./src/design-system/palette.json');

const APPLICATION_ID = 'app.daymark.renamer';

module.exports = {
  name: 'Daymark',
  slug: 'daymark',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: light.slab,
    },
    permissions: ['android.permission.ACCESS_MEDIA_LOCATION'],
    blockedPermissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { favicon: './assets/icon-rounded.png' },
  plugins: [
    './plugins/withOfflineRelease',
    [
      'expo-splash-screen',
      {
        image: './assets/icon-rounded.png',
        imageWidth: 120,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
  ],
};
