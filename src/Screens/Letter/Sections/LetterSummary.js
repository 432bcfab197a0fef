import { useTranslation } from 'react-i18next';
import { AppText } from '../../../Components/AppText';
import { RowCard } from '../../../Components/Card';
import { Column } from '../../../Components/Layout';
import { TaskRow } from '../../../Components/Tasks/TaskRow';
import { useTasks } from '../../../Hooks/tasks';
import { formatDate } from '../../../Utils/dates';
import { findRelatedTask } from '../relatedTask';

/** Says in one sentence what a known type of notice means, and links its task. */
export const LetterSummary = ({ letter }) => {
  const { t } = useTranslation();
  const task = findRelatedTask(letter, useTasks().tasks);
  const program = t(`programs.short.${letter.program}`);
  return (
    <Column gap="sm">
      <Column>
        <AppText variant="subtitle" isHeading>
          {letter.title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {`${program} · ${formatDate(letter.sentAt, 'long')}`}
        </AppText>
      </Column>
      {letter.noticeType !== 'other' && (
        <AppText>{t(`letter.explanations.${letter.noticeType}`)}</AppText>
      )}
      {task && (
        <RowCard>
          <TaskRow task={task} />
        </RowCard>
      )}
    </Column>
  );
};
