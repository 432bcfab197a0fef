import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { callPhone } from '../../../Components/links';
import { Notice } from '../../../Components/Notice';
import { ROUTES } from '../../../Navigation/routes';
import { HELP_LINE } from '../../../Utils/agencyContacts';
import { isApproved } from '../../../Utils/cases';

/** Says what a pending, denied or closed status means and what the user can do. */
export const StatusExplanation = ({ status }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isApproved({ status })) {
    return null;
  }
  return (
    <Notice
      title={t(`statusHelp.${status}.title`)}
      message={t(`statusHelp.${status}.message`)}
    >
      {status !== 'pending' && (
        <>
          <AppButton
            title={t('helpOptions.call')}
            icon="phone-outline"
            onPress={() => callPhone(HELP_LINE)}
          />
          <AppButton
            title={t('statusHelp.readLetters')}
            variant="outline"
            onPress={() => navigation.navigate(ROUTES.Letters)}
          />
        </>
      )}
    </Notice>
  );
};
