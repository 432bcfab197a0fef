import { useTranslation } from 'react-i18next';
import { AppText } from '../../../Components/AppText';
import { RowCard } from '../../../Components/Card';
import { Column } from '../../../Components/Layout';
import { useTasksQuery } from '../../../Hooks/tasks';
import { formatDate } from '../../../Utils/dates';
import { findRelatedTask } from '../relatedTask';
import { RelatedTaskRow } from './RelatedTaskRow';

/** Says in one sentence what a known type of notice means, and links its task. */
export const LetterSummary = ({ letter }) => {
  const { t } = useTranslation();
  const task = findRelatedTask(letter, useTasksQuery().data?.items ?? []);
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
          <RelatedTaskRow task={task} />
        </RowCard>
      )}
    </Column>
  );
};
