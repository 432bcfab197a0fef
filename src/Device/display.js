import { useWindowDimensions } from 'react-native';

export const display = {
  /** Returns the phone's locale, such as es-US. */
  getLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  useFontScale: () => useWindowDimensions().fontScale,
};
