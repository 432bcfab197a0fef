import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../Components/AppText';
import { RowCard } from '../../Components/Card';
import { ChannelContactRow } from '../../Components/ChannelContactRow';
import { ConfirmSheet } from '../../Components/ConfirmSheet';
import { ListRow } from '../../Components/ListRow';
import { Screen } from '../../Components/Screen/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import { QueryContent } from '../../Components/States/QueryStatus';
import { showToast } from '../../Components/Toasts';
import {
  useAlertPreferencesQuery,
  useUpdateAlertPreference,
} from '../../Hooks/alerts';
import { useUser } from '../../Hooks/user';
import {
  getChannelContacts,
  listPaperlessChannels,
} from '../../Utils/alertChannels';
import { ALERT_APPEARANCES } from '../../Utils/alertTypes';
import { getErrorMessage } from '../../Utils/errorMessages';
import { PreferenceCard } from './Items/PreferenceCard';

export const AlertPreferencesScreen = () => {
  const { t } = useTranslation();
  const user = useUser();
  const query = useAlertPreferencesQuery();
  const [unconfirmedChange, setUnconfirmedChange] = useState(null);
  const { mutate: saveChange } = useUpdateAlertPreference({
    onError: error =>
      showToast(
        t('alertPreferences.saveFailed', { reason: getErrorMessage(error) }),
        'error',
      ),
  });
  const findPreference = type =>
    query.preferences.find(preference => preference.type === type);
  const preferences = Object.keys(ALERT_APPEARANCES).flatMap(
    type => findPreference(type) ?? [],
  );

  const requestChange = change => {
    const endsPaperless =
      user.paperless &&
      change.type === 'new_letter' &&
      listPaperlessChannels(user, { ...findPreference(change.type), ...change })
        .length === 0;
    if (endsPaperless) {
      setUnconfirmedChange(change);
    } else {
      saveChange(change);
    }
  };

  return (
    <Screen title={t('alertPreferences.title')} onRefresh={query.refetch}>
      <QueryContent query={query}>
        <SectionTitle>{t('alertPreferences.contactsTitle')}</SectionTitle>
        <RowCard>
          <ListRow
            icon="cellphone"
            title={t('channels.push')}
            subtitle={t('alertPreferences.pushHint')}
          />
          <ChannelContactRow channel="sms" />
          <ChannelContactRow channel="email" />
        </RowCard>
        <AppText variant="secondary" color="secondaryText">
          {t('alertPreferences.privacy')}
        </AppText>
        <SectionTitle>{t('alertPreferences.typesTitle')}</SectionTitle>
        {preferences.map(preference => (
          <PreferenceCard
            key={preference.type}
            preference={preference}
            contacts={getChannelContacts(user)}
            onChange={requestChange}
          />
        ))}
      </QueryContent>
      {unconfirmedChange && (
        <ConfirmSheet
          title={t('alertPreferences.endPaperless.title')}
          message={t('alertPreferences.endPaperless.message')}
          confirmTitle={t('alertPreferences.endPaperless.confirm')}
          cancelTitle={t('alertPreferences.endPaperless.cancel')}
          onConfirm={() => {
            saveChange(unconfirmedChange);
            setUnconfirmedChange(null);
          }}
          onClose={() => setUnconfirmedChange(null)}
        />
      )}
    </Screen>
  );
};
