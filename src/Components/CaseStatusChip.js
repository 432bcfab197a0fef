import { useTranslation } from 'react-i18next';
import { getDisplayStatus } from '../Utils/cases';
import { StatusChip } from './StatusChip';

export const CASE_STATUS_APPEARANCES = {
  active: { icon: 'check-circle', tone: 'success' },
  pending: { icon: 'timer-sand', tone: 'primary' },
  denied: { icon: 'close-circle', tone: 'error' },
  closed: { icon: 'archive-outline', tone: 'secondaryText' },
  renewal_due: { icon: 'clock-alert-outline', tone: 'warning' },
  renewal_overdue: { icon: 'alert-circle', tone: 'error' },
  renewal_submitted: { icon: 'send-check', tone: 'primary' },
};

export const CaseStatusChip = ({ linkedCase }) => {
  const { t } = useTranslation();
  const status = getDisplayStatus(linkedCase);
  return (
    <StatusChip
      {...CASE_STATUS_APPEARANCES[status]}
      label={t(`case.status.${status}`)}
    />
  );
};
