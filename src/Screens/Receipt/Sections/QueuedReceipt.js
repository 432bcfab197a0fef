import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { RowCard } from '../../../Components/Card';
import { DoubleTapGuard } from '../../../Components/DoubleTapGuard';
import { ErrorNotice } from '../../../Components/ErrorNotice';
import { FindOfficeRow } from '../../../Components/HelpOptions';
import { ListRow } from '../../../Components/ListRow';
import { Notice } from '../../../Components/Notice';
import { Screen } from '../../../Components/Screen/Screen';
import { useIsConnected } from '../../../Hooks/queries';
import { useSubmissionQueue } from '../../../Hooks/queue';
import { ROUTES } from '../../../Navigation/routes';
import { describeQueueItem } from '../../../Utils/submissions';
import { getFailureMessage } from '../receiptContent';
import { DiscardSheet } from './DiscardSheet';
import { ReceiptHero } from './ReceiptHero';
import { ReportDetails } from './ReportDetails';
import { SendProgress } from './SendProgress';
import { Timeline } from './Timeline';

const EDIT_ROUTES = { upload: ROUTES.Upload, report: ROUTES.ReportChange };
const LIST_ROUTES = { upload: ROUTES.Uploads, report: ROUTES.Reports };

const APPEARANCES = {
  queued: { icon: 'clock-outline', tone: 'warning' },
  uploading: { icon: 'cloud-upload-outline', tone: 'primary' },
  retrying: { icon: 'cloud-alert-outline', tone: 'warning' },
  invalid: { icon: 'alert-circle-outline', tone: 'error' },
  conflict: { icon: 'content-copy', tone: 'warning' },
};

const getPhase = ({ status, error }) => {
  if (status !== 'failed') {
    return status;
  }
  if (error.code === 'idempotency_conflict') {
    return 'conflict';
  }
  return error.isTransient ? 'retrying' : 'invalid';
};

const PhaseNotice = ({ phase, item }) => {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  switch (phase) {
    case 'uploading':
      return <SendProgress itemId={item.id} />;
    case 'queued':
      return (
        <Notice
          tone="warning"
          icon={isConnected ? 'clock-outline' : 'cloud-off-outline'}
          title={!isConnected && t('states.offlineTitle')}
          message={t('receipt.waiting')}
        />
      );
    case 'retrying':
      return (
        <Notice
          tone="warning"
          title={getFailureMessage(item.error)}
          message={t('receipt.waiting')}
        />
      );
    case 'conflict':
      return <Notice tone="warning" message={t('receipt.conflict')} />;
    default:
      return <Notice tone="error" message={getFailureMessage(item.error)} />;
  }
};

/** The receipt of an item that the server has not acknowledged. */
export const QueuedReceipt = ({ item }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { retry, sendAsNew } = useSubmissionQueue();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const submission = describeQueueItem(item);
  const phase = getPhase(item);
  const resubmission = useMutation({
    mutationFn: () => sendAsNew(item.id),
    onSuccess: queueItemId => navigation.setParams({ queueItemId }),
  });
  const editItem = () =>
    navigation.replace(EDIT_ROUTES[item.kind], { queueItemId: item.id });

  const primaryActions = {
    retrying: { title: t('common.retry'), onPress: () => retry(item.id) },
    invalid: { title: t('receipt.fix'), onPress: editItem },
    conflict: {
      title: t('receipt.sendAsNew'),
      isLoading: resubmission.isPending,
      onPress: resubmission.mutate,
    },
  };
  const primaryAction = primaryActions[phase] ?? {
    title: t('common.done'),
    onPress: navigation.goBack,
  };

  return (
    <Screen
      title={t('receipt.title')}
      footer={
        <DoubleTapGuard>
          <AppButton {...primaryAction} />
        </DoubleTapGuard>
      }
    >
      <ReceiptHero
        submission={submission}
        {...APPEARANCES[phase]}
        title={t(`receipt.queuedTitles.${phase}`)}
      />
      <ErrorNotice error={resubmission.error} />
      <PhaseNotice phase={phase} item={item} />
      {phase !== 'conflict' && <Timeline submission={submission} />}
      {phase !== 'uploading' && (
        <RowCard>
          {phase === 'conflict' && (
            <ListRow
              icon="history"
              title={t('receipt.seeFirstVersion')}
              onPress={() => navigation.navigate(LIST_ROUTES[item.kind])}
            />
          )}
          {phase === 'invalid' && (
            <ListRow
              icon="refresh"
              title={t('common.retry')}
              onPress={() => retry(item.id)}
            />
          )}
          {(phase === 'queued' || phase === 'retrying') && (
            <ListRow
              icon="pencil-outline"
              title={t('common.edit')}
              onPress={editItem}
            />
          )}
          <ListRow
            icon="trash-can-outline"
            tone="secondaryText"
            title={t('receipt.discard')}
            onPress={() => setIsDiscarding(true)}
          />
          {phase === 'retrying' && <FindOfficeRow />}
        </RowCard>
      )}
      <ReportDetails submission={submission} />
      {isDiscarding && (
        <DiscardSheet item={item} onClose={() => setIsDiscarding(false)} />
      )}
    </Screen>
  );
};
