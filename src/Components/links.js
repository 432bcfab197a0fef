import { Linking } from 'react-native';
import { i18n } from '../Locales/i18n';
import { formatPhone } from '../Utils/formatting';
import { showToast } from './Toasts';

export const openLink = url =>
  Linking.openURL(url).catch(() =>
    showToast(i18n.t('links.cannotOpen'), 'error'),
  );

export const callPhone = phone =>
  Linking.openURL(`tel:${phone}`).catch(() =>
    showToast(
      i18n.t('links.cannotCall', { phone: formatPhone(phone) }),
      'error',
    ),
  );
