import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, RowCard } from '../../../Components/Card';
import { FindOfficeRow, HelpLineRow } from '../../../Components/HelpOptions';
import { ListRow } from '../../../Components/ListRow';
import { SectionTitle } from '../../../Components/SectionTitle';
import { Hero } from '../../../Components/States/Hero';
import { UpgradeCard } from '../../../Components/UpgradeCard';
import { useHasFullAccess } from '../../../Hooks/user';
import { ROUTES } from '../../../Navigation/routes';

export const UnverifiedCase = ({ linkedCase: { caseNumber, role } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFullAccess = useHasFullAccess();
  return (
    <>
      {hasFullAccess ? (
        <Card>
          <Hero
            icon="account-question-outline"
            tone="warning"
            title={t('caseDetail.unverifiedTitle')}
            message={t(`caseDetail.unverified.${role}`)}
          />
        </Card>
      ) : (
        <UpgradeCard
          title={t('caseDetail.upgradeTitle')}
          caseNumber={caseNumber}
        />
      )}
      <SectionTitle>{t('caseDetail.availableNow')}</SectionTitle>
      <RowCard>
        <ListRow
          icon="camera-outline"
          tone="teal"
          title={t('caseDetail.upload')}
          subtitle={t('caseDetail.uploadHint')}
          onPress={() => navigation.navigate(ROUTES.Upload, { caseNumber })}
        />
        {hasFullAccess && <HelpLineRow />}
        <FindOfficeRow />
      </RowCard>
    </>
  );
};
