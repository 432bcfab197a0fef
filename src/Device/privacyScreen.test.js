import { NativeModules } from 'react-native';
import { lightColors } from '../Themes/colors';

// Only the native module is replaced, so the library's own option handling runs.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  preventAppSwitcherWithText: jest.fn(),
  preventScreenshot: jest.fn(),
};
NativeModules.CaptureProtection = nativeModule;
const { privacyScreen } = require('./privacyScreen');

test('covers the iOS app switcher with the header color', async () => {
  await privacyScreen.enable();

  expect(nativeModule.preventAppSwitcherWithText).toHaveBeenCalledWith(
    '',
    lightColors.onHeader,
    lightColors.header,
  );
});

test('leaves iOS screenshots enabled', async () => {
  await privacyScreen.enable();

  expect(nativeModule.preventScreenshot).not.toHaveBeenCalled();
});
