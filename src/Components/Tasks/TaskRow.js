import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  countDaysUntil,
  formatDate,
  formatRelativeDays,
  formatShortDate,
} from '../../Utils/dates';
import { getTaskDestination } from '../../Utils/taskDestination';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { StatusChip } from '../StatusChip';

const URGENT_DAY_COUNT = 3;

const TYPE_APPEARANCES = {
  document: { icon: 'file-upload-outline', tone: 'teal' },
  interview: { icon: 'phone-in-talk-outline', tone: 'violet' },
  renewal: { icon: 'calendar-refresh-outline', tone: 'warning' },
};

const STATE_APPEARANCES = {
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  failed: { icon: 'alert-circle', tone: 'error' },
  sent: { icon: 'send-check', tone: 'primary' },
  received: { icon: 'check-circle', tone: 'success' },
};

const getTitle = ({ type, state, docType, program }, t) => {
  if (type === 'document') {
    return t(`tasks.document.${docType}`);
  }
  if (type === 'interview') {
    return t('tasks.interview');
  }
  return t(state === 'open' ? 'tasks.renewal' : 'tasks.submittedRenewal', {
    program: t(`programs.short.${program}`),
  });
};

const getDeadlineText = ({ dueDate, interviewAt }, isOverdue, t) => {
  if (interviewAt) {
    return `${formatDate(interviewAt, 'dateAtTime')} · ${formatRelativeDays(dueDate)}`;
  }
  const values = {
    date: formatShortDate(dueDate),
    relativeDays: formatRelativeDays(dueDate),
  };
  return isOverdue ? t('tasks.overdue', values) : t('tasks.due', values);
};

/**
 * @param {object} props
 * @param {import('../../Utils/tasks').Task} props.task
 * @param {boolean} [props.showsCase] Names the program and whose case it is, for a list that spans cases.
 */
export const TaskRow = ({ task, showsCase }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOutstanding = task.state !== 'sent' && task.state !== 'received';
  const daysLeft = countDaysUntil(task.dueDate);
  const isOverdue = isOutstanding && daysLeft < 0;
  const isUrgent = isOutstanding && daysLeft <= URGENT_DAY_COUNT;
  const { icon, tone } = TYPE_APPEARANCES[task.type];
  const owner =
    task.role === 'representative' ? task.holderName : t('tasks.ownCase');
  return (
    <ListRow
      icon={isOverdue ? 'alert' : icon}
      tone={isUrgent ? 'error' : tone}
      title={getTitle(task, t)}
      onPress={() => navigation.navigate(...getTaskDestination(task))}
    >
      {isOutstanding && (
        <AppText
          variant={isUrgent ? 'label' : 'secondary'}
          color={isUrgent ? 'error' : 'secondaryText'}
        >
          {getDeadlineText(task, isOverdue, t)}
        </AppText>
      )}
      {showsCase && (
        <AppText variant="secondary" color="secondaryText">
          {`${t(`programs.short.${task.program}`)} · ${owner}`}
        </AppText>
      )}
      {isOverdue && (
        <AppText variant="secondaryStrong">
          {t(`tasks.overdueAdvice.${task.type}`)}
        </AppText>
      )}
      {task.state !== 'open' && (
        <View style={styles.state}>
          <StatusChip
            {...STATE_APPEARANCES[task.state]}
            label={t(`tasks.state.${task.state}`)}
          />
        </View>
      )}
    </ListRow>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  state: { marginTop: spacing.xs },
}));
