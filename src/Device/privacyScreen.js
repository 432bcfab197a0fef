import { CaptureProtection } from 'react-native-capture-protection';
import { lightColors } from '../Themes/colors';

// iOS also shows the cover behind permission and Face ID prompts. The library's default is white.
const COVER = {
  text: '',
  textColor: lightColors.onHeader,
  backgroundColor: lightColors.header,
};

export const privacyScreen = {
  /** Hides the app's content in the app switcher. Android's FLAG_SECURE also blocks screenshots. */
  enable: () => CaptureProtection.prevent({ appSwitcher: COVER }),
};
