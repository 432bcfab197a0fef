import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { AppText } from '../../Components/AppText';
import { DiscardGuard } from '../../Components/DiscardGuard';
import {
  NewPasswordField,
  PasswordField,
} from '../../Components/Form/PasswordField';
import { FormScreen } from '../../Components/Screen/FormScreen';
import { showToast } from '../../Components/Toasts';
import { useSessionController } from '../../Context/SessionContext';
import { useEnrollmentMutation } from '../../Hooks/deviceUnlock';
import { useValidatedForm } from '../../Hooks/forms';
import { ROUTES } from '../../Navigation/routes';
import {
  currentPasswordSchema,
  newPasswordSchema,
} from '../../Utils/inputSchemas';

const passwordsSchema = v.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { mutateAsync: changePassword } = useEnrollmentMutation(
    useSessionController().changePassword,
  );
  const form = useValidatedForm({
    schema: passwordsSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: async passwords => {
      const { isDeviceUnlockLost } = await changePassword(passwords);
      showToast(
        isDeviceUnlockLost
          ? t('changePassword.doneWithoutUnlock')
          : t('changePassword.done'),
      );
      navigation.popTo(ROUTES.Settings);
    },
  });
  return (
    <FormScreen
      title={t('changePassword.title')}
      form={form}
      submitTitle={t('forgotPassword.submit')}
    >
      <AppText>{t('changePassword.introduction')}</AppText>
      <PasswordField
        name="currentPassword"
        label={t('changePassword.currentPassword')}
        nextName="newPassword"
      />
      <NewPasswordField
        name="newPassword"
        label={t('changePassword.newPassword')}
      />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </FormScreen>
  );
};
