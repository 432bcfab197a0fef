import { Platform } from 'react-native';
import {
  getDirectionsUrl,
  getMapRegion,
  requestRoundedPosition,
} from './geography';

afterEach(() => {
  jest.restoreAllMocks();
});

test('reads no position without the permission', async () => {
  const device = {
    permissions: { request: async () => false },
    location: { getPosition: jest.fn() },
  };
  await expect(requestRoundedPosition(device)).rejects.toMatchObject({
    code: 'location_denied',
  });
  expect(device.location.getPosition).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=1%20A%26M%20St%20%232%2078702'],
  ['android', 'geo:0,0?q=1%20A%26M%20St%20%232%2078702'],
])('links to the maps app of %s', (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(getDirectionsUrl({ address: '1 A&M St #2', zip: '78702' })).toBe(
    expectedUrl,
  );
});

test('frames the origin and the offices with a margin', () => {
  expect(getMapRegion({ lat: 30, lng: -98 }, [{ lat: 32, lng: -97 }])).toEqual({
    latitude: 31,
    longitude: -97.5,
    latitudeDelta: 3,
    longitudeDelta: 1.5,
  });
});

test('keeps a minimum span when the only office is at the origin', () => {
  const origin = { lat: 30, lng: -98 };
  expect(getMapRegion(origin, [origin]).latitudeDelta).toBe(0.04);
});
