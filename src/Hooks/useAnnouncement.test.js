import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

afterEach(() => jest.restoreAllMocks());

test('queues an announcement on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  renderHook(() => useAnnouncement('Enter a ZIP code.'));

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Enter a ZIP code.', { queue: true });
});

test('announces without options on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  renderHook(() => useAnnouncement('Enter a city.'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a city.',
  );
});
