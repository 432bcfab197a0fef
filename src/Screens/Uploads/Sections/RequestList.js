import { useTranslation } from 'react-i18next';
import { AppText } from '../../../Components/AppText';
import { LabeledCard } from '../../../Components/LabeledCard';
import { ListRow } from '../../../Components/ListRow';
import { useAllDrafts } from '../../../Hooks/drafts';
import { useTasks } from '../../../Hooks/tasks';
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
  const requests = useTasks(caseNumber).tasks.filter(
    task => task.requestId && task.state === 'open',
  );
  return (
    requests.length > 0 && (
      <LabeledCard label={t('upload.requests.title')}>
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
      </LabeledCard>
    )
  );
};
