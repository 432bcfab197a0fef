import { useTranslation } from 'react-i18next';
import { AppButton } from '../../Components/AppButton';
import { Card } from '../../Components/Card';
import { CheckList } from '../../Components/CheckList';
import { HelpOptions } from '../../Components/HelpOptions';
import { RenewalBanner } from '../../Components/RenewalBanner';
import { Screen } from '../../Components/Screen/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import { useCase } from '../../Hooks/cases';
import { getCaseTitle, getRenewal, isHealthProgram } from '../../Utils/cases';
import { openAgencyWebsite, RenewalMethods } from './Sections/RenewalMethods';

const HEALTH_DOCUMENTS = ['income', 'people', 'insurance'];
const MONEY_DOCUMENTS = ['income', 'people', 'housing', 'care'];

export const HowToRenewScreen = ({ route }) => {
  const { t } = useTranslation();
  const { caseNumber } = route.params;
  const { linkedCase = {} } = useCase(caseNumber);
  const documents = isHealthProgram(linkedCase)
    ? HEALTH_DOCUMENTS
    : MONEY_DOCUMENTS;
  const renewal = getRenewal(linkedCase);
  const isSubmitted = renewal?.status === 'submitted';
  return (
    <Screen
      title={t('renewal.howTo')}
      footer={
        !isSubmitted && (
          <AppButton
            title={t('renewal.openWebsite')}
            icon="open-in-new"
            onPress={openAgencyWebsite}
          />
        )
      }
    >
      {renewal && (
        <>
          <SectionTitle>{getCaseTitle(linkedCase)}</SectionTitle>
          <RenewalBanner linkedCase={linkedCase} />
        </>
      )}
      <SectionTitle>{t('renewal.gatherTitle')}</SectionTitle>
      <Card>
        <CheckList items={documents.map(name => t(`renewal.gather.${name}`))} />
      </Card>
      {isSubmitted ? (
        <HelpOptions />
      ) : (
        <RenewalMethods caseNumber={caseNumber} />
      )}
    </Screen>
  );
};
