import { ReadStateCard } from '../../../Components/ReadStateCard';
import { ALERT_APPEARANCES } from '../../../Utils/alertTypes';
import { formatDate, isCurrentYear, isToday } from '../../../Utils/dates';

const formatAlertTime = createdAt => {
  const time = new Date(createdAt);
  if (isToday(time)) {
    return formatDate(time, 'time');
  }
  return formatDate(time, isCurrentYear(time) ? 'monthDay' : 'long');
};

export const AlertCard = ({ alert, onOpen }) => (
  <ReadStateCard
    {...(ALERT_APPEARANCES[alert.type] ?? { icon: 'bell-outline' })}
    title={alert.title}
    subtitle={alert.body}
    caption={formatAlertTime(alert.createdAt)}
    isRead={alert.read}
    onPress={() => onOpen(alert)}
  />
);
