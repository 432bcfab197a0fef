import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { HelpLineCard } from '../../../Components/HelpOptions';
import { Notice } from '../../../Components/Notice';
import { formatRetryTime } from '../../../Utils/dates';

export const LockoutNotice = ({ lockedUntil, onReset }) => {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="error"
        icon="lock-clock"
        title={t('signIn.lockedTitle', { when: formatRetryTime(lockedUntil) })}
        message={t('signIn.lockedMessage')}
        isAnnounced
      >
        <AppButton
          title={t('signIn.resetPassword')}
          variant="outline"
          onPress={onReset}
        />
      </Notice>
      <HelpLineCard />
    </>
  );
};
