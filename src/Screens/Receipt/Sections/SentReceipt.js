import { useNavigation } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getReportReceiptPath } from '../../../API/reports';
import { getUploadReceiptPath } from '../../../API/uploads';
import { AppButton } from '../../../Components/AppButton';
import { AppText } from '../../../Components/AppText';
import { Card, RowCard } from '../../../Components/Card';
import { DoubleTapGuard } from '../../../Components/DoubleTapGuard';
import { HelpOptions } from '../../../Components/HelpOptions';
import { Column } from '../../../Components/Layout';
import { ListRow } from '../../../Components/ListRow';
import { Notice } from '../../../Components/Notice';
import { Screen } from '../../../Components/Screen/Screen';
import {
  ConnectionBanner,
  QueryPlaceholder,
} from '../../../Components/States/QueryStatus';
import { showToast } from '../../../Components/Toasts';
import { useCasesQuery } from '../../../Hooks/cases';
import { useSharePdf } from '../../../Hooks/downloads';
import { useRecordQuery } from '../../../Hooks/submissions';
import { ROUTES } from '../../../Navigation/routes';
import { getErrorMessage } from '../../../Utils/errorMessages';
import { describeRecord } from '../../../Utils/submissions';
import { ReceiptHero } from './ReceiptHero';
import { ReportDetails } from './ReportDetails';
import { ResendForm } from './ResendForm';
import { Timeline } from './Timeline';

const RECEIPT_PATHS = {
  upload: getUploadReceiptPath,
  report: getReportReceiptPath,
};

const APPEARANCES = {
  sent: { icon: 'check', tone: 'success' },
  submitted: { icon: 'check', tone: 'success' },
  received: { icon: 'check-all', tone: 'success' },
  processed: { icon: 'check-decagram-outline', tone: 'success' },
  refused: { icon: 'close', tone: 'error' },
};

const isAwaitingAgency = status => status === 'sent' || status === 'submitted';

const ConfirmationCard = ({ confirmationNo }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme().theme;
  return (
    <Card>
      <Column isCentered>
        <AppText variant="secondary" color="secondaryText" isCentered>
          {t('receipt.confirmationNumber')}
        </AppText>
        <AppText
          variant={isLargeText ? 'title' : 'display'}
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          accessibilityLabel={[...confirmationNo].join(' ')}
        >
          {confirmationNo}
        </AppText>
        <AppText variant="secondary" color="secondaryText" isCentered>
          {t('receipt.keepAsProof')}
        </AppText>
      </Column>
    </Card>
  );
};

const ShareButton = ({ submission: { kind, id, confirmationNo } }) => {
  const { t } = useTranslation();
  const sharePdf = useSharePdf();
  const shareReceipt = () =>
    sharePdf.mutate(
      {
        path: RECEIPT_PATHS[kind](id),
        fileName: t('receipt.fileName', { confirmationNo }),
      },
      { onError: error => showToast(getErrorMessage(error), 'error') },
    );
  return (
    <AppButton
      title={t('receipt.share')}
      icon="share-variant-outline"
      variant="outline"
      isLoading={sharePdf.isPending}
      onPress={shareReceipt}
    />
  );
};

const StatusNotice = ({ submission }) => {
  const { t } = useTranslation();
  const { status, channel, isSender, failureCode } = submission;
  const isAgencyDown = useCasesQuery().data?.stale;
  if (!isSender) {
    return (
      <Notice
        message={
          channel === 'web' ? t('receipt.fromWebsite') : t('receipt.notSender')
        }
      />
    );
  }
  if (status === 'refused') {
    return (
      <Notice
        tone="error"
        message={t(`receipt.refusals.${failureCode ?? 'rejected'}`)}
      />
    );
  }
  return isAgencyDown && isAwaitingAgency(status) ? (
    <Notice
      icon="cloud-alert-outline"
      title={t('states.agencyDownTitle')}
      message={t('receipt.agencyDown')}
    />
  ) : null;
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
