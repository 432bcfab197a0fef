import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { Notice } from '../../../Components/Notice';
import { ROUTES } from '../../../Navigation/routes';

const REMEDY_ROUTES = {
  ownCase: ROUTES.LinkCase,
  contact: ROUTES.Email,
  preference: ROUTES.AlertPreferences,
};

/** Says why paperless cannot be turned on, and opens the screen that fixes it. */
export const PaperlessBlocker = ({ blocker }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      title={t(`paperless.blockers.${blocker}.title`)}
      message={t(`paperless.blockers.${blocker}.message`)}
    >
      <AppButton
        variant="outline"
        title={t(`paperless.blockers.${blocker}.action`)}
        onPress={() => navigation.navigate(REMEDY_ROUTES[blocker])}
      />
    </Notice>
  );
};
