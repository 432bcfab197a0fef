import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../../Components/Notice';
import { Hero } from '../../../Components/States/Hero';
import {
  selectEndReason,
  selectHasWaitingItems,
} from '../../../Redux/sessionSlice';

/** Says why the last session ended and whether it left unsent items, or else greets the user. */
export const SessionNotices = () => {
  const { t } = useTranslation();
  const endReason = useSelector(selectEndReason);
  const hasWaitingItems = useSelector(selectHasWaitingItems);
  if (endReason === null || endReason === 'signOut') {
    return (
      <Hero
        icon="account-lock-outline"
        title={t('signIn.greeting')}
        message={t('signIn.introduction')}
      />
    );
  }
  return (
    <>
      <Notice
        icon="shield-lock-outline"
        message={t(`signIn.endReasons.${endReason}`)}
        isAnnounced
      />
      {hasWaitingItems && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title={t('signIn.waitingTitle')}
          message={t('signIn.waitingMessage')}
        />
      )}
    </>
  );
};
