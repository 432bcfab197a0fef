import { CaptureProtection } from 'react-native-capture-protection';
import { privacyScreen } from './privacyScreen';

jest.mock('react-native-capture-protection', () => ({
  CaptureProtection: { prevent: jest.fn() },
}));

test('covers the app switcher alone, since the default also blocks iOS screenshots', () => {
  privacyScreen.enable();

  expect(CaptureProtection.prevent).toHaveBeenCalledWith({ appSwitcher: true });
});
