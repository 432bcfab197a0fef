import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { sendRegistrationCode } from '../../API/auth';
import { CodeFlowScreen } from '../../Components/Code/CodeFlowScreen';
import { SwitchField } from '../../Components/Form/ChoiceFields';
import { NewPasswordField } from '../../Components/Form/PasswordField';
import {
  EmailField,
  PhoneField,
  UsernameField,
} from '../../Components/Form/TypedFields';
import { useSessionController } from '../../Context/SessionContext';
import { useCodeFlow } from '../../Hooks/codeFlow';
import { formatPhone } from '../../Utils/formatting';
import {
  emailSchema,
  newPasswordSchema,
  phoneSchema,
  usernameSchema,
} from '../../Utils/inputSchemas';

const registrationSchema = v.object({
  username: usernameSchema,
  password: newPasswordSchema,
  email: emailSchema,
  phone: phoneSchema,
  smsOptIn: v.boolean(),
});

export const CreateAccountScreen = () => {
  const { t, i18n } = useTranslation();
  const { register } = useSessionController();
  const { language } = i18n;
  const flow = useCodeFlow({
    schema: registrationSchema,
    // Consent to texts is never assumed.
    defaultValues: {
      username: '',
      password: '',
      email: '',
      phone: '',
      smsOptIn: false,
    },
    getDestination: ({ phone }) => phone,
    sendCode: ({ phone }) => sendRegistrationCode({ phone, language }),
    onConfirm: values => register({ ...values, language }),
  });
  return (
    <CodeFlowScreen
      flow={flow}
      title={t('createAccount.title')}
      steps={[t('createAccount.steps.details'), t('createAccount.steps.code')]}
      submitTitle={t('createAccount.sendCode')}
      confirmTitle={t('createAccount.submit')}
      getSentMessage={({ phone }) =>
        t('code.sentTo', { destination: formatPhone(phone) })
      }
    >
      <UsernameField
        hint={t('createAccount.usernameHint')}
        nextName="password"
      />
      <NewPasswordField nextName="email" />
      <EmailField nextName="phone" />
      <PhoneField hint={t('createAccount.phoneHint')} />
      <SwitchField
        name="smsOptIn"
        label={t('createAccount.smsOptIn')}
        hint={t('createAccount.smsOptInHint')}
      />
    </CodeFlowScreen>
  );
};
