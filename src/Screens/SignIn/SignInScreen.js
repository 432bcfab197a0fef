import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as v from 'valibot';
import { AppButton } from '../../Components/AppButton';
import { PasswordField } from '../../Components/Form/PasswordField';
import { UsernameField } from '../../Components/Form/TypedFields';
import { Column, Row } from '../../Components/Layout';
import { Notice } from '../../Components/Notice';
import { FormScreen } from '../../Components/Screen/FormScreen';
import { useSessionController } from '../../Context/SessionContext';
import { useValidatedForm } from '../../Hooks/forms';
import { ROUTES } from '../../Navigation/routes';
import {
  currentPasswordSchema,
  requiredTextSchema,
} from '../../Utils/inputSchemas';
import { DeviceUnlockButton } from './Sections/DeviceUnlockButton';
import { LockoutNotice } from './Sections/LockoutNotice';
import { SessionNotices } from './Sections/SessionNotices';

const signInSchema = v.object({
  username: requiredTextSchema,
  password: currentPasswordSchema,
});

const SpreadRow = props => <Row isSpread {...props} />;

/** The `resetUsername` param is the user name whose password was just reset. */
export const SignInScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { signInWithPassword } = useSessionController();
  const Links = useTheme().theme.isLargeText ? Column : SpreadRow;
  const resetUsername = route.params?.resetUsername;
  const [lockedUntil, setLockedUntil] = useState(null);
  const form = useValidatedForm({
    schema: signInSchema,
    defaultValues: { username: resetUsername ?? '', password: '' },
    onSubmit: async credentials => {
      setLockedUntil(null);
      try {
        await signInWithPassword(credentials);
      } catch (error) {
        if (!error.lockedUntil) {
          throw error;
        }
        Keyboard.dismiss();
        setLockedUntil(error.lockedUntil);
      }
    },
  });
  const openPasswordReset = () =>
    navigation.navigate(ROUTES.ForgotPassword, {
      username: form.getValues('username'),
    });
  const arrivalNotice = resetUsername ? (
    <Notice tone="success" message={t('signIn.passwordReset')} isAnnounced />
  ) : (
    <SessionNotices />
  );
  return (
    // The key scrolls a lockout notice into view.
    <FormScreen
      key={lockedUntil}
      title={t('signIn.title')}
      form={form}
      submitTitle={t('signIn.submit')}
    >
      {lockedUntil ? (
        <LockoutNotice lockedUntil={lockedUntil} onReset={openPasswordReset} />
      ) : (
        arrivalNotice
      )}
      <DeviceUnlockButton />
      <UsernameField nextName="password" />
      <PasswordField />
      <Links>
        <AppButton
          title={t('signIn.forgotUsername')}
          variant="text"
          onPress={() => navigation.navigate(ROUTES.ForgotUsername)}
        />
        <AppButton
          title={t('signIn.forgotPassword')}
          variant="text"
          onPress={openPasswordReset}
        />
      </Links>
    </FormScreen>
  );
};
