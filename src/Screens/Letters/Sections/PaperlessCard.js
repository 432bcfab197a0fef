import { useNavigation } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../Components/AppText';
import { RowCard } from '../../../Components/Card';
import { ListRow } from '../../../Components/ListRow';
import { useUser } from '../../../Hooks/user';
import { ROUTES } from '../../../Navigation/routes';

export const PaperlessCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme().theme;
  const { paperless } = useUser();
  const state = paperless ? 'on' : 'off';
  const link = (
    <AppText variant="label" color="primary">
      {t('letters.paperlessSettings')}
    </AppText>
  );
  return (
    <RowCard>
      <ListRow
        icon={paperless ? 'leaf-circle-outline' : 'mailbox-outline'}
        tone={paperless ? 'success' : 'primary'}
        title={t(`paperless.${state}.title`)}
        subtitle={t(`paperless.${state}.summary`)}
        trailing={!isLargeText && link}
        onPress={() => navigation.navigate(ROUTES.Paperless)}
      >
        {isLargeText && link}
      </ListRow>
    </RowCard>
  );
};
