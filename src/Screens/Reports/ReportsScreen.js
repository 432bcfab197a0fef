import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../Components/States/EmptyState';
import { SubmissionListScreen } from '../../Components/SubmissionListScreen';
import { useReportsQuery } from '../../Hooks/submissions';
import { ROUTES } from '../../Navigation/routes';

export const ReportsScreen = ({ route }) => {
  const { t } = useTranslation();
  const caseNumber = route.params?.caseNumber;
  return (
    <SubmissionListScreen
      title={t('reports.title')}
      query={useReportsQuery({ caseNumber })}
      caseNumber={caseNumber}
      createAction={{
        route: ROUTES.ReportChange,
        title: t('report.title'),
        icon: 'swap-horizontal',
      }}
      emptyState={
        <EmptyState
          icon="clipboard-text-clock-outline"
          tone="violet"
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
      }
    />
  );
};
