import { Platform } from 'react-native';
import { openSettings, request } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'location', 'ios.permission.LOCATION_WHEN_IN_USE'],
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'location', 'android.permission.ACCESS_COARSE_LOCATION'],
])('on %s, %s requests %s', async (platform, name, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await permissions.request(name);

  expect(request).toHaveBeenLastCalledWith(expected);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('resolves the result %s to %s', async (result, expected) => {
  request.mockResolvedValueOnce(result);

  expect(await permissions.request('camera')).toBe(expected);
});

test('rejects when the library cannot show its prompt', async () => {
  const error = new Error('not attached to an Activity');
  request.mockRejectedValueOnce(error);

  await expect(permissions.request('camera')).rejects.toBe(error);
});

test("opens the app's own page in the system settings", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
