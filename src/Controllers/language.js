import AsyncStorage from '@react-native-async-storage/async-storage';
import { i18n } from '../Locales/i18n';

const LANGUAGE_KEY = 'language';

/** Shows the language that was last chosen on this phone, or else the phone's own. */
export const restoreLanguage = async display => {
  const phoneLanguage = display.getLocale().startsWith('es') ? 'es' : 'en';
  await i18n.changeLanguage(
    (await AsyncStorage.getItem(LANGUAGE_KEY)) ?? phoneLanguage,
  );
};

export const saveLanguage = async language => {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
};
