import moment from 'moment';
import { ReadStateCard } from '../../../Components/ReadStateCard';
import { ALERT_APPEARANCES } from '../../../Utils/alertTypes';
import { formatDate } from '../../../Utils/dates';

const getTimeFormat = time => {
  if (moment().isSame(time, 'day')) {
    return 'time';
  }
  return moment().isSame(time, 'year') ? 'monthDay' : 'long';
};

export const AlertCard = ({ alert, onOpen }) => (
  <ReadStateCard
    {...(ALERT_APPEARANCES[alert.type] ?? { icon: 'bell-outline' })}
    title={alert.title}
    subtitle={alert.body}
    caption={formatDate(alert.createdAt, getTimeFormat(alert.createdAt))}
    isRead={alert.read}
    onPress={() => onOpen(alert)}
  />
);
