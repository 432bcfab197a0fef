import Geolocation from '@react-native-community/geolocation';
import { createDeviceError } from '../Utils/deviceErrors';

const TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

const ERROR_CODES = {
  1: 'location_denied',
  2: 'location_unavailable',
  3: 'location_timeout',
};

export const location = {
  /**
   * Resolves to a coarse position. It asks for no permission: call permissions.request('location') first.
   * Rejects with the code `location_denied`, `location_unavailable` or `location_timeout`.
   *
   * @returns {Promise<{lat: number, lng: number}>}
   */
  getPosition: () =>
    new Promise((resolve, reject) => {
      // By default the library requests fine location on Android and background updates on iOS.
      Geolocation.setRNConfiguration({
        skipPermissionRequests: true,
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
        locationProvider: 'android',
      });
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        error =>
          reject(
            createDeviceError(
              ERROR_CODES[error.code] ?? 'location_unavailable',
              error,
            ),
          ),
        {
          enableHighAccuracy: false,
          timeout: TIMEOUT_MS,
          maximumAge: MAX_POSITION_AGE_MS,
        },
      );
    }),
};
