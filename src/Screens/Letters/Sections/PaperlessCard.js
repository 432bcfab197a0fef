import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../../Components/LinkCard';
import { useUser } from '../../../Hooks/user';
import { ROUTES } from '../../../Navigation/routes';

export const PaperlessCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paperless } = useUser();
  const state = paperless ? 'on' : 'off';
  return (
    <LinkCard
      icon={paperless ? 'leaf-circle-outline' : 'mailbox-outline'}
      tone={paperless ? 'success' : 'primary'}
      title={t(`paperless.${state}.title`)}
      subtitle={t(`paperless.${state}.summary`)}
      linkTitle={t('letters.paperlessSettings')}
      onPress={() => navigation.navigate(ROUTES.Paperless)}
    />
  );
};
