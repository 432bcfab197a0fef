import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppButton } from '../../Components/AppButton';
import { Screen } from '../../Components/Screen/Screen';
import { EmptyState } from '../../Components/States/EmptyState';
import { useQueueItem } from '../../Hooks/queue';
import { selectRecordId } from '../../Redux/queueSlice';
import { QueuedReceipt } from './Sections/QueuedReceipt';
import { SentReceipt } from './Sections/SentReceipt';

/** Follows an upload or a change report from the queue to the server's record. */
export const ReceiptScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { kind, id, queueItemId } = route.params;
  const queueItem = useQueueItem(queueItemId);
  const recordId = useSelector(
    state => selectRecordId(state, queueItemId) ?? id,
  );
  if (queueItem) {
    return <QueuedReceipt item={queueItem} />;
  }
  if (recordId) {
    return <SentReceipt key={recordId} kind={kind} id={recordId} />;
  }
  return (
    <Screen
      title={t('receipt.title')}
      footer={
        <AppButton title={t('common.done')} onPress={navigation.goBack} />
      }
    >
      <EmptyState
        icon="trash-can-outline"
        tone="secondaryText"
        title={t('receipt.deletedTitle')}
        message={t('receipt.deletedMessage')}
      />
    </Screen>
  );
};
