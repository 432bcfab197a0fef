import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../Components/AppButton';
import { RenewalBanner } from '../../Components/RenewalBanner';
import { Screen } from '../../Components/Screen/Screen';
import { EmptyState } from '../../Components/States/EmptyState';
import { QueryContent } from '../../Components/States/QueryStatus';
import { TaskSection } from '../../Components/Tasks/TaskSection';
import { useCase } from '../../Hooks/cases';
import { ROUTES } from '../../Navigation/routes';
import {
  getCaseNumberLabel,
  getCaseTitle,
  getRenewal,
} from '../../Utils/cases';
import { BenefitCard } from './Sections/BenefitCard';
import { HouseholdSection } from './Sections/HouseholdSection';
import { RecordLinks } from './Sections/RecordLinks';
import { StatusExplanation } from './Sections/StatusExplanation';
import { UnlinkButton } from './Sections/UnlinkButton';
import { UnverifiedCase } from './Sections/UnverifiedCase';

const VerifiedCase = ({ linkedCase, navigation }) => {
  const { t } = useTranslation();
  const { caseNumber } = linkedCase;
  const renewalStatus = getRenewal(linkedCase)?.status ?? 'not_due';
  return (
    <>
      {renewalStatus !== 'not_due' && (
        <RenewalBanner linkedCase={linkedCase}>
          {renewalStatus !== 'submitted' && (
            <AppButton
              title={t('renewal.howTo')}
              onPress={() =>
                navigation.navigate(ROUTES.HowToRenew, { caseNumber })
              }
            />
          )}
        </RenewalBanner>
      )}
      <BenefitCard linkedCase={linkedCase} />
      <StatusExplanation status={linkedCase.status} />
      <TaskSection caseNumber={caseNumber} />
      <HouseholdSection members={linkedCase.members} />
      <RecordLinks caseNumber={caseNumber} />
    </>
  );
};

export const CaseDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { caseNumber } = route.params;
  const { query, linkedCase } = useCase(caseNumber);
  const queryClient = useQueryClient();
  return (
    <Screen
      title={
        linkedCase ? getCaseTitle(linkedCase) : getCaseNumberLabel(caseNumber)
      }
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <QueryContent query={query}>
        {linkedCase ? (
          <>
            {linkedCase.verified ? (
              <VerifiedCase linkedCase={linkedCase} navigation={navigation} />
            ) : (
              <UnverifiedCase linkedCase={linkedCase} />
            )}
            <UnlinkButton linkedCase={linkedCase} />
          </>
        ) : (
          <EmptyState
            icon="link-variant-off"
            title={t('caseDetail.missingTitle')}
            message={t('caseDetail.missingMessage')}
          >
            <AppButton
              title={t('cases.link')}
              onPress={() => navigation.replace(ROUTES.LinkCase)}
            />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
};
