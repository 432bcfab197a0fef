import { useTranslation } from 'react-i18next';
import { PagedList } from '../../Components/Screen/PagedList';
import { Screen } from '../../Components/Screen/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import { EmptyState } from '../../Components/States/EmptyState';
import { useCaseHistoryQuery } from '../../Hooks/caseHistory';
import { getCaseNumberLabel } from '../../Utils/cases';
import { HistoryItem } from './Items/HistoryItem';

export const CaseHistoryScreen = ({ route }) => {
  const { t } = useTranslation();
  const { caseNumber } = route.params;
  const query = useCaseHistoryQuery(caseNumber);
  return (
    <Screen title={t('history.title')} isScrollable={false}>
      <PagedList
        query={query}
        header={<SectionTitle>{getCaseNumberLabel(caseNumber)}</SectionTitle>}
        renderItem={({ item }) => <HistoryItem entry={item} />}
        emptyState={
          <EmptyState
            icon="history"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
