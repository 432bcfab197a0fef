import { useTranslation } from 'react-i18next';
import { AppButton } from '../../Components/AppButton';
import { IconButton } from '../../Components/IconButton';
import { Column } from '../../Components/Layout';
import { Screen } from '../../Components/Screen/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import { EmptyState } from '../../Components/States/EmptyState';
import { QueryContent } from '../../Components/States/QueryStatus';
import { useCasesQuery } from '../../Hooks/cases';
import { ROUTES } from '../../Navigation/routes';
import { CaseItem } from './Items/CaseItem';

const CaseGroup = ({ title, cases }) =>
  cases.length > 0 && (
    <Column role="group" aria-label={title} gap="md">
      <SectionTitle>{title}</SectionTitle>
      {cases.map(linkedCase => (
        <CaseItem key={linkedCase.caseNumber} linkedCase={linkedCase} />
      ))}
    </Column>
  );

export const CasesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useCasesQuery();
  const cases = query.data?.items ?? [];
  const openLinkCase = () => navigation.navigate(ROUTES.LinkCase);
  return (
    <Screen
      title={t('cases.title')}
      action={
        <IconButton
          icon="plus"
          label={t('cases.link')}
          onPress={openLinkCase}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {cases.length === 0 ? (
          <EmptyState
            icon="folder-account-outline"
            title={t('cases.emptyTitle')}
            message={t('cases.emptyMessage')}
          >
            <AppButton
              title={t('cases.link')}
              icon="link-variant"
              onPress={openLinkCase}
            />
          </EmptyState>
        ) : (
          <>
            <CaseGroup
              title={t('cases.own')}
              cases={cases.filter(({ role }) => role === 'self')}
            />
            <CaseGroup
              title={t('cases.represented')}
              cases={cases.filter(({ role }) => role === 'representative')}
            />
            <AppButton
              title={t('cases.link')}
              icon="link-variant"
              variant="outline"
              onPress={openLinkCase}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
