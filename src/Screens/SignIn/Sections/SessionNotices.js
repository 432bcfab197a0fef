import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../../Components/Notice';
import {
  selectEndReason,
  selectHasWaitingItems,
} from '../../../Redux/sessionSlice';

/** Says why the last session ended, and whether it left unsent items. */
export const SessionNotices = () => {
  const { t } = useTranslation();
  const endReason = useSelector(selectEndReason);
  const hasWaitingItems = useSelector(selectHasWaitingItems);
  return (
    <>
      {endReason !== null && endReason !== 'signOut' && (
        <Notice
          icon="shield-lock-outline"
          message={t(`signIn.endReasons.${endReason}`)}
          isAnnounced
        />
      )}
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
