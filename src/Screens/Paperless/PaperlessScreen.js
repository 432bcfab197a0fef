import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { AppButton } from '../../Components/AppButton';
import { RowCard } from '../../Components/Card';
import { ChannelContactRow } from '../../Components/ChannelContactRow';
import { Screen } from '../../Components/Screen/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import {
  ConnectionBanner,
  QueryPlaceholder,
} from '../../Components/States/QueryStatus';
import { showToast } from '../../Components/Toasts';
import { UpgradeCard } from '../../Components/UpgradeCard';
import { useAlertPreferencesQuery } from '../../Hooks/alerts';
import { useCasesQuery } from '../../Hooks/cases';
import { useHasFullAccess, useUpdateUser, useUser } from '../../Hooks/user';
import { listPaperlessChannels } from '../../Utils/alertChannels';
import { getErrorMessage } from '../../Utils/errorMessages';
import { getPaperlessBlocker } from './paperlessRules';
import { PaperlessBlocker } from './Sections/PaperlessBlocker';
import { PaperlessExplanation } from './Sections/PaperlessExplanation';

export const PaperlessScreen = () => {
  const { t } = useTranslation();
  const user = useUser();
  const hasFullAccess = useHasFullAccess();
  const cases = useCasesQuery().data?.items;
  const query = useAlertPreferencesQuery();
  const updateUser = useUpdateUser();

  if (!hasFullAccess || !query.data) {
    return (
      <Screen title={t('paperless.title')}>
        {hasFullAccess ? (
          <QueryPlaceholder query={query} />
        ) : (
          <UpgradeCard title={t('paperless.upgradeTitle')} />
        )}
      </Screen>
    );
  }

  const isOn = user.paperless;
  const preference = query.preferences.find(
    ({ type }) => type === 'new_letter',
  );
  const channels = listPaperlessChannels(user, preference);
  const blocker = isOn ? null : getPaperlessBlocker(user, cases, preference);

  // NoticesProvider announces the return of paper mail, whatever its cause.
  const togglePaperless = () =>
    updateUser.mutate(
      { paperless: !isOn },
      {
        onSuccess: ({ paperless }) =>
          paperless &&
          AccessibilityInfo.announceForAccessibility(t('paperless.on.title')),
        onError: error => showToast(getErrorMessage(error), 'error'),
      },
    );

  return (
    <Screen
      title={t('paperless.title')}
      footer={
        <AppButton
          title={isOn ? t('paperless.turnOff') : t('paperless.turnOn')}
          variant={isOn ? 'outline' : 'primary'}
          isDisabled={blocker !== null}
          isLoading={updateUser.isPending}
          onPress={togglePaperless}
        />
      }
    >
      <ConnectionBanner query={query} />
      {blocker && <PaperlessBlocker blocker={blocker} />}
      <PaperlessExplanation isOn={isOn} />
      {channels.length > 0 && (
        <>
          <SectionTitle>{t('paperless.channelsTitle')}</SectionTitle>
          <RowCard>
            {channels.map(channel => (
              <ChannelContactRow key={channel} channel={channel} />
            ))}
          </RowCard>
        </>
      )}
    </Screen>
  );
};
