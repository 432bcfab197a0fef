import { useTranslation } from 'react-i18next';
import { Notice } from '../../../Components/Notice';
import { useCasesQuery } from '../../../Hooks/cases';
import { isAwaitingAgency } from '../receiptContent';

export const StatusNotice = ({ submission }) => {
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
