import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const PERMISSIONS_BY_PLATFORM = {
  ios: {
    camera: PERMISSIONS.IOS.CAMERA,
    location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  },
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  },
};

export const permissions = {
  /**
   * Asks for a permission unless the user has already decided, and resolves to whether it is granted.
   *
   * @param {'camera' | 'location'} name
   */
  request: async name =>
    (await request(PERMISSIONS_BY_PLATFORM[Platform.OS][name])) ===
    RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
