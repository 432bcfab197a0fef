import { useTranslation } from 'react-i18next';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';

/** Asks before an action. It is open while it is mounted. */
export const ConfirmSheet = ({
  title,
  message,
  confirmTitle,
  cancelTitle,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      {children}
      <ErrorNotice error={error} />
      <AppButton
        title={confirmTitle}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <AppButton
        title={cancelTitle ?? t('common.cancel')}
        variant="outline"
        onPress={onClose}
      />
    </Sheet>
  );
};
