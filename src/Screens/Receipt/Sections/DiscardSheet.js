import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../Components/ConfirmSheet';
import { Notice } from '../../../Components/Notice';
import { showToast } from '../../../Components/Toasts';
import { useQueueHold, useSubmissionQueue } from '../../../Hooks/queue';

/** Asks before a queued item is deleted, and keeps it from being sent meanwhile. */
export const DiscardSheet = ({ item, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { discard } = useSubmissionQueue();
  useQueueHold(item.id);
  const mutation = useMutation({
    mutationFn: () => discard(item.id),
    onSuccess: () => {
      showToast(t('receipt.deletedTitle'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  const isConflict = item.error?.code === 'idempotency_conflict';
  return (
    <ConfirmSheet
      title={t('receipt.discardTitle')}
      message={t('receipt.discardMessage')}
      confirmTitle={t('receipt.discardConfirm')}
      isDestructive
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={mutation.mutate}
      onClose={onClose}
    >
      {item.mayBeStored && !isConflict && (
        <Notice
          tone="warning"
          message={t(`receipt.mayBeStored.${item.kind}`)}
        />
      )}
    </ConfirmSheet>
  );
};
