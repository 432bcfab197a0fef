import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../Hooks/useAnnouncement';
import { getErrorMessage } from '../../Utils/errorMessages';
import { AppButton } from '../AppButton';
import { EmptyState } from './EmptyState';

/** Replaces content that could not be loaded. */
export const ErrorState = ({ error, onRetry, children }) => {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <EmptyState
      icon={error.isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={
        error.isUnreachable
          ? t('states.unreachableTitle')
          : t('states.errorTitle')
      }
      message={message}
    >
      <AppButton title={t('common.retry')} icon="refresh" onPress={onRetry} />
      {children}
    </EmptyState>
  );
};
