import { useNavigation } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { AppText } from '../../../Components/AppText';
import { Card } from '../../../Components/Card';
import { IconCircle } from '../../../Components/IconCircle';
import { Column, Row } from '../../../Components/Layout';
import { StatusChip } from '../../../Components/StatusChip';
import { ROUTES } from '../../../Navigation/routes';

const ACCESS_APPEARANCES = {
  full: { icon: 'shield-check', tone: 'success' },
  limited: { icon: 'shield-lock-outline', tone: 'warning' },
};

export const ProfileCard = ({ user }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme().theme;
  return (
    <Card>
      <Row>
        {!isLargeText && <IconCircle icon="account-outline" size={60} />}
        <Column gap="xs" isFlexible>
          <AppText variant="subtitle">{user.username}</AppText>
          <StatusChip
            {...ACCESS_APPEARANCES[user.accessLevel]}
            label={t(`settings.access.${user.accessLevel}`)}
          />
        </Column>
      </Row>
      {user.accessLevel === 'limited' && (
        <AppButton
          title={t('upgradeCard.action')}
          onPress={() => navigation.navigate(ROUTES.Upgrade, {})}
        />
      )}
    </Card>
  );
};
