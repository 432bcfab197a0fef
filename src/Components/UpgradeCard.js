import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../Navigation/routes';
import { AppButton } from './AppButton';
import { Card } from './Card';
import { CheckList } from './CheckList';
import { Hero } from './States/Hero';

/** Replaces what a limited account may not see. title says what that is. */
export const UpgradeCard = ({ title, caseNumber }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Hero
        icon="shield-lock-outline"
        title={title}
        message={t('upgradeCard.message')}
      />
      <CheckList
        title={t('upgradeCard.needsTitle')}
        items={[
          t('upgradeCard.needsBirthDate'),
          t('upgradeCard.needsSsn'),
          t('upgradeCard.needsAnswers'),
        ]}
      />
      <AppButton
        title={t('upgradeCard.action')}
        onPress={() => navigation.navigate(ROUTES.Upgrade, { caseNumber })}
      />
    </Card>
  );
};
