import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../../Components/AppText';
import { RowCard } from '../../../Components/Card';
import { Column } from '../../../Components/Layout';
import { ListRow } from '../../../Components/ListRow';
import { useAllDrafts } from '../../../Hooks/drafts';
import { useTasksQuery } from '../../../Hooks/tasks';
import { selectUnsentItems } from '../../../Redux/queueSlice';
import { formatShortDate } from '../../../Utils/dates';
import {
  getCaseSummary,
  getSubmissionAppearance,
  getSubmissionTitle,
} from '../../../Utils/submissions';
import { findOrCreateDraft } from '../uploadDrafts';

/** The agency's open document requests, for caseNumber or for all cases. Only an upload that starts from one answers it. */
export const RequestList = ({ caseNumber, onOpenDraft }) => {
  const { t } = useTranslation();
  const allDrafts = useAllDrafts();
  const queueItems = useSelector(selectUnsentItems);
  const requests = (useTasksQuery().data?.items ?? []).filter(
    task =>
      task.requestId &&
      task.state === 'open' &&
      (!caseNumber || task.caseNumber === caseNumber) &&
      !queueItems.some(item => item.content.requestId === task.requestId),
  );
  return (
    requests.length > 0 && (
      <Column gap="sm">
        <AppText variant="label" isHeading>
          {t('upload.requests.title')}
        </AppText>
        <RowCard>
          {requests.map(task => (
            <ListRow
              key={task.id}
              {...getSubmissionAppearance(task)}
              title={getSubmissionTitle(task)}
              subtitle={getCaseSummary(task.caseNumber, [task])}
              onPress={() => onOpenDraft(findOrCreateDraft(allDrafts, task))}
            >
              <AppText variant="label" color="warning">
                {t('upload.requests.due', {
                  date: formatShortDate(task.dueDate),
                })}
              </AppText>
            </ListRow>
          ))}
        </RowCard>
      </Column>
    )
  );
};
