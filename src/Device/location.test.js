import Geolocation from '@react-native-community/geolocation';
import { location } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

beforeEach(() => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({
      coords: { latitude: 30.26, longitude: -97.74, accuracy: 900 },
    }),
  );
});

test('resolves to the coordinates', async () => {
  expect(await location.getPosition()).toEqual({ lat: 30.26, lng: -97.74 });
});

test('requests a coarse position with a timeout', async () => {
  await location.getPosition();
  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    enableHighAccuracy: false,
    timeout: 10_000,
  });
});

test('disables the permission prompt and background updates of the library', async () => {
  await location.getPosition();
  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
});

test.each([
  [1, 'location_denied'],
  [2, 'location_unavailable'],
  [3, 'location_timeout'],
  [4, 'location_unavailable'],
])('maps the error code %i to %s', async (code, expectedCode) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code }),
  );
  await expect(location.getPosition()).rejects.toMatchObject({
    code: expectedCode,
  });
});
