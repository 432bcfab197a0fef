import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { login } from '../../API/auth';
import { PasswordField } from '../../Components/Form/PasswordField';
import { UsernameField } from '../../Components/Form/TypedFields';
import { FormScreen } from '../../Components/Screen/FormScreen';
import { useSessionController } from '../../Context/SessionContext';
import { useValidatedForm } from '../../Hooks/forms';
import {
  currentPasswordSchema,
  requiredTextSchema,
} from '../../Utils/inputSchemas';

const signInSchema = v.object({
  username: requiredTextSchema,
  password: currentPasswordSchema,
});

export const SignInScreen = () => {
  const { t } = useTranslation();
  const { startSession } = useSessionController();
  const form = useValidatedForm({
    schema: signInSchema,
    defaultValues: { username: '', password: '' },
    onSubmit: async credentials => startSession(await login(credentials)),
  });
  return (
    <FormScreen
      title={t('signIn.title')}
      form={form}
      submitTitle={t('signIn.submit')}
    >
      <UsernameField nextName="password" />
      <PasswordField />
    </FormScreen>
  );
};
