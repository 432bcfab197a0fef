import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListRow } from '../../../Components/ListRow';
import { selectUnsentItems } from '../../../Redux/queueSlice';
import { ALERT_APPEARANCES } from '../../../Utils/alertTypes';
import {
  formatDate,
  formatRelativeDays,
  formatShortDate,
} from '../../../Utils/dates';
import {
  findUnsentUpload,
  getTaskDestination,
} from '../../../Utils/taskDestination';

const TASK_APPEARANCES = {
  document: ALERT_APPEARANCES.document_needed,
  renewal: ALERT_APPEARANCES.renewal,
  interview: ALERT_APPEARANCES.interview,
};

const getSubtitle = (task, isUnsent, t) => {
  if (task.state !== 'open') {
    return t(`letter.task.states.${task.state}`);
  }
  const date = task.interviewAt
    ? formatDate(task.interviewAt, 'dateAtTime')
    : t('letter.task.due', { date: formatShortDate(task.dueDate) });
  const detail = isUnsent
    ? t('letter.task.notSentYet')
    : formatRelativeDays(task.dueDate);
  return `${date} · ${detail}`;
};

export const RelatedTaskRow = ({ task }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsentItems = useSelector(selectUnsentItems);
  const appearance =
    task.state === 'open'
      ? TASK_APPEARANCES[task.type]
      : ALERT_APPEARANCES.upload_received;
  return (
    <ListRow
      {...appearance}
      title={t(`letter.task.titles.${task.type}`, {
        document: task.docType && t(`docTypes.${task.docType}`),
      })}
      subtitle={getSubtitle(
        task,
        Boolean(findUnsentUpload(task, unsentItems)),
        t,
      )}
      onPress={() =>
        navigation.navigate(...getTaskDestination(task, unsentItems))
      }
    />
  );
};
