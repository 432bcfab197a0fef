import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../Components/Card';
import { ListRow } from '../../../Components/ListRow';
import { useCaseHistoryQuery } from '../../../Hooks/caseHistory';
import { ROUTES } from '../../../Navigation/routes';

export const RecordLinks = ({ caseNumber }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useCaseHistoryQuery(caseNumber).firstPage;
  const describeCount = (key, count) =>
    history && (count > 0 ? t(key, { count }) : t('caseDetail.noneYet'));
  const openRoute = route => navigation.navigate(route, { caseNumber });
  return (
    <RowCard>
      <ListRow
        icon="file-document-outline"
        tone="teal"
        title={t('caseDetail.documents')}
        subtitle={describeCount(
          'caseDetail.documentCount',
          history?.uploadCount,
        )}
        onPress={() => openRoute(ROUTES.Uploads)}
      />
      <ListRow
        icon="swap-horizontal"
        tone="violet"
        title={t('caseDetail.reports')}
        subtitle={describeCount('caseDetail.reportCount', history?.reportCount)}
        onPress={() => openRoute(ROUTES.Reports)}
      />
      <ListRow
        icon="history"
        tone="primary"
        title={t('history.title')}
        subtitle={t('caseDetail.historyHint')}
        onPress={() => openRoute(ROUTES.CaseHistory)}
      />
    </RowCard>
  );
};
