import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { HelpOptions } from '../../../Components/HelpOptions';
import { SectionTitle } from '../../../Components/SectionTitle';
import { EmptyState } from '../../../Components/States/EmptyState';
import { UpgradeCard } from '../../../Components/UpgradeCard';
import { ROUTES } from '../../../Navigation/routes';

const OtherChannels = () => {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('report.otherWays')}</SectionTitle>
      <HelpOptions />
    </>
  );
};

export const UpgradeRequired = ({ caseNumber }) => {
  const { t } = useTranslation();
  return (
    <>
      <UpgradeCard title={t('report.upgradeTitle')} caseNumber={caseNumber} />
      <OtherChannels />
    </>
  );
};

/** hasLinks is true when the user has linked cases, none of which the agency confirmed. */
export const NoVerifiedCase = ({ hasLinks }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {hasLinks ? (
        <EmptyState
          icon="account-question-outline"
          tone="warning"
          title={t('report.unverifiedTitle')}
          message={t('report.unverifiedMessage')}
        >
          <AppButton
            title={t('report.openCases')}
            onPress={() => navigation.navigate(ROUTES.Cases)}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="folder-account-outline"
          title={t('report.noCaseTitle')}
          message={t('report.noCaseMessage')}
        >
          <AppButton
            title={t('cases.link')}
            icon="link-variant"
            onPress={() => navigation.navigate(ROUTES.LinkCase)}
          />
        </EmptyState>
      )}
      <OtherChannels />
    </>
  );
};
