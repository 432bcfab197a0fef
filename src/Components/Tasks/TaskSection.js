import { useTranslation } from 'react-i18next';
import { useTasks } from '../../Hooks/tasks';
import { AppButton } from '../AppButton';
import { RowCard } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { SectionTitle } from '../SectionTitle';
import { LoadingState } from '../States/LoadingState';
import { TaskRow } from './TaskRow';

const TaskCard = ({ caseNumber }) => {
  const { t } = useTranslation();
  const { query, tasks } = useTasks(caseNumber);
  if (!query.data && query.error) {
    return (
      <Notice tone="warning" message={t('tasks.unavailable')}>
        <AppButton
          title={t('common.retry')}
          variant="outline"
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      </Notice>
    );
  }
  if (!query.data) {
    return <LoadingState cardCount={1} />;
  }
  return (
    <RowCard>
      {tasks.map(task => (
        <TaskRow key={task.id} task={task} showsCase={!caseNumber} />
      ))}
      {tasks.length === 0 && (
        <ListRow
          icon="check-all"
          tone="success"
          title={t('tasks.noneTitle')}
          subtitle={t('tasks.noneMessage')}
        />
      )}
    </RowCard>
  );
};

/** The To do list of one case, or of all cases without caseNumber. */
export const TaskSection = ({ caseNumber }) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('tasks.title')}</SectionTitle>
      <TaskCard caseNumber={caseNumber} />
    </>
  );
};
