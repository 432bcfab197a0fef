import AsyncStorage from '@react-native-async-storage/async-storage';
import { updateUser } from '../API/user';
import { i18n } from '../Locales/i18n';
import { USER_QUERY_KEY } from './Session/account';

const LANGUAGE_KEY = 'language';
const PENDING_LANGUAGE_KEY = 'pendingLanguage';

/** Shows the language that was last used on this phone, or else the phone's own. */
export const restoreLanguage = async display => {
  const phoneLanguage = display.getLocale().startsWith('es') ? 'es' : 'en';
  await i18n.changeLanguage(
    (await AsyncStorage.getItem(LANGUAGE_KEY)) ?? phoneLanguage,
  );
};

const applyLanguage = async language => {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
};

/** Shows the language that the user chose. syncLanguage later stores it in their account. */
export const saveLanguage = async language => {
  await AsyncStorage.setItem(PENDING_LANGUAGE_KEY, language);
  await applyLanguage(language);
};

/** Sends a pending choice to the server, or without one adopts the account's language. A failure leaves the choice pending. */
export const syncLanguage = async ({ getUser, queryClient }) => {
  const pendingLanguage = await AsyncStorage.getItem(PENDING_LANGUAGE_KEY);
  const accountLanguage = getUser().language;
  if (pendingLanguage === null) {
    if (accountLanguage !== i18n.language) {
      await applyLanguage(accountLanguage);
    }
  } else if (pendingLanguage === accountLanguage) {
    await AsyncStorage.removeItem(PENDING_LANGUAGE_KEY);
  } else {
    const user = await updateUser({ language: pendingLanguage });
    // A read that started before the update would restore the previous language.
    await queryClient.cancelQueries({ queryKey: USER_QUERY_KEY });
    queryClient.setQueryData(USER_QUERY_KEY, user);
  }
};
