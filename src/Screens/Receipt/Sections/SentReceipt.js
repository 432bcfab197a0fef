import { useNavigation } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { RowCard } from '../../../Components/Card';
import { DoubleTapGuard } from '../../../Components/DoubleTapGuard';
import { HelpOptions } from '../../../Components/HelpOptions';
import { ListRow } from '../../../Components/ListRow';
import { Screen } from '../../../Components/Screen/Screen';
import {
  ConnectionBanner,
  QueryPlaceholder,
} from '../../../Components/States/QueryStatus';
import { useRecordQuery } from '../../../Hooks/submissions';
import { ROUTES } from '../../../Navigation/routes';
import { describeRecord } from '../../../Utils/submissions';
import { isAwaitingAgency } from '../receiptContent';
import { ConfirmationCard } from './ConfirmationCard';
import { ReceiptHero } from './ReceiptHero';
import { ReportDetails } from './ReportDetails';
import { ResendForm } from './ResendForm';
import { ShareButton } from './ShareButton';
import { StatusNotice } from './StatusNotice';
import { Timeline } from './Timeline';

const APPEARANCES = {
  sent: { icon: 'check', tone: 'success' },
  submitted: { icon: 'check', tone: 'success' },
  received: { icon: 'check-all', tone: 'success' },
  processed: { icon: 'check-decagram-outline', tone: 'success' },
  refused: { icon: 'close', tone: 'error' },
};

/** The receipt of a record on the server. */
export const SentReceipt = ({ kind, id }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme().theme;
  const navigation = useNavigation();
  const query = useRecordQuery(kind, id);
  const [isResending, setIsResending] = useState(false);
  if (!query.data || query.error?.code === 'not_found') {
    return (
      <Screen title={t('receipt.title')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  const submission = describeRecord(kind, query.data);
  if (isResending) {
    return (
      <ResendForm
        submission={submission}
        onClose={() => setIsResending(false)}
      />
    );
  }
  const { status, isSender, confirmationNo, pageCount } = submission;
  const canResend = isSender && status === 'refused';
  const shareButton = isSender && !canResend && (
    <ShareButton submission={submission} />
  );
  const footer = canResend ? (
    <AppButton
      title={t('receipt.correctAndResend')}
      onPress={() => setIsResending(true)}
    />
  ) : (
    <>
      <AppButton title={t('common.done')} onPress={navigation.goBack} />
      {!isLargeText && shareButton}
    </>
  );

  return (
    <Screen
      title={t('receipt.title')}
      footer={<DoubleTapGuard>{footer}</DoubleTapGuard>}
      onRefresh={query.refetch}
    >
      <ConnectionBanner query={query} />
      <ReceiptHero
        submission={submission}
        {...APPEARANCES[status]}
        title={
          !isSender && isAwaitingAgency(status)
            ? t('receipt.othersTitle')
            : t(`receipt.sentTitles.${status}`)
        }
      />
      <StatusNotice submission={submission} />
      {Boolean(confirmationNo) && (
        <ConfirmationCard confirmationNo={confirmationNo} />
      )}
      {isLargeText && shareButton}
      <Timeline submission={submission} />
      {isSender && kind === 'upload' && (
        <RowCard>
          <ListRow
            icon="file-eye-outline"
            title={t('receipt.viewPages', { count: pageCount })}
            onPress={() =>
              navigation.navigate(ROUTES.UploadPages, { uploadId: id })
            }
          />
        </RowCard>
      )}
      <ReportDetails submission={submission} />
      {canResend && <HelpOptions />}
    </Screen>
  );
};
