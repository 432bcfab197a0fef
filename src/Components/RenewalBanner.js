import { useTranslation } from 'react-i18next';
import { getRenewal, isHealthProgram } from '../Utils/cases';
import { formatDate } from '../Utils/dates';
import { Notice } from './Notice';

const getNoticeProps = (linkedCase, t) => {
  const { status, dueDate, daysLeft } = getRenewal(linkedCase);
  const date = formatDate(dueDate, 'monthDay');
  switch (status) {
    case 'due':
      return {
        tone: 'warning',
        icon: 'clock-alert-outline',
        title:
          daysLeft === 0
            ? t('renewal.lastDayTitle')
            : t('renewal.dueTitle', { count: daysLeft }),
        message: isHealthProgram(linkedCase)
          ? t('renewal.dueHealth', { date })
          : t('renewal.dueMoney', { date }),
      };
    case 'overdue':
      return {
        tone: 'error',
        title: t('renewal.overdueTitle'),
        message: t('renewal.overdueMessage', { date }),
      };
    case 'submitted':
      return {
        tone: 'success',
        title: t('renewal.submittedTitle'),
        message: t('renewal.submittedMessage'),
      };
    default:
      return {
        title: t('renewal.notDueTitle'),
        message: t('renewal.notDueMessage', {
          date: formatDate(dueDate, 'long'),
        }),
      };
  }
};

/** The renewal deadline of a case that has one. children are its actions. */
export const RenewalBanner = ({ linkedCase, children }) => {
  const { t } = useTranslation();
  return <Notice {...getNoticeProps(linkedCase, t)}>{children}</Notice>;
};
