import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationPermission } from './androidFileStore';

/** Android 10, which introduced the redaction of GPS tags. */
const FIRST_REDACTING_API_LEVEL = 29;
const PERMISSION = 'android.permission.ACCESS_MEDIA_LOCATION';

export const locationPermission: LocationPermission = {
  async getLocationAccess() {
    const isGranted =
      Number(Platform.Version) < FIRST_REDACTING_API_LEVEL ||
      (await PermissionsAndroid.check(PERMISSION));
    return isGranted ? 'granted' : 'requestable';
  },
  async requestLocationAccess() {
    const result = await PermissionsAndroid.request(PERMISSION);
    return result === 'granted' ? 'granted' : 'unavailable';
  },
};
