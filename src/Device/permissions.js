import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const getPermission = name =>
  Platform.select({
    ios: {
      camera: PERMISSIONS.IOS.CAMERA,
      location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
    },
    android: {
      camera: PERMISSIONS.ANDROID.CAMERA,
      location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    },
  })[name];

export const permissions = {
  /**
   * Asks for a permission unless the user has already decided, and resolves to whether it is granted.
   *
   * @param {'camera' | 'location'} name
   */
  request: async name =>
    (await request(getPermission(name))) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
