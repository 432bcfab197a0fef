import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../Components/IconButton';
import { Stepper } from '../../../Components/Stepper';
import { ROUTES } from '../../../Navigation/routes';

/** Returns the Screen props that the steps of an upload share. */
export const useStepFrame = currentIndex => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    title: t('upload.title'),
    action: (
      <IconButton
        icon="history"
        label={t('uploads.title')}
        onPress={() => navigation.navigate(ROUTES.Uploads)}
      />
    ),
    subheader: (
      <Stepper
        steps={[
          t('upload.steps.choose'),
          t('upload.steps.photos'),
          t('upload.steps.receipt'),
        ]}
        currentIndex={currentIndex}
      />
    ),
  };
};
