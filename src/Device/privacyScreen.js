import { CaptureProtection } from 'react-native-capture-protection';

export const privacyScreen = {
  /** Hides the app's content in the app switcher. Android's FLAG_SECURE also blocks screenshots. */
  enable: () => CaptureProtection.prevent({ appSwitcher: true }),
};
