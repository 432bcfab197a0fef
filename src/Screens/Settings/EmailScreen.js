import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { confirmEmail, sendEmailCode } from '../../API/user';
import { CodeFlowScreen } from '../../Components/Code/CodeFlowScreen';
import { PasswordField } from '../../Components/Form/PasswordField';
import { EmailField } from '../../Components/Form/TypedFields';
import { Notice } from '../../Components/Notice';
import { showToast } from '../../Components/Toasts';
import { useCodeFlow } from '../../Hooks/codeFlow';
import { useUser, useUserMutation } from '../../Hooks/user';
import { emailSchema } from '../../Utils/inputSchemas';

const isNewEmail = (user, email) =>
  email.trim().toLowerCase() !== user.email.toLowerCase();

// Verifying the current address needs no password.
const buildSchema = user =>
  v.pipe(
    v.object({
      email: v.pipe(
        emailSchema,
        v.check(
          email => !user.emailVerified || isNewEmail(user, email),
          'email_already_verified',
        ),
      ),
      password: v.string(),
    }),
    v.forward(
      v.check(
        ({ email, password }) => password !== '' || !isNewEmail(user, email),
        'required',
      ),
      ['password'],
    ),
  );

export const EmailScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useUser();
  const confirmMutation = useUserMutation(confirmEmail);
  const flow = useCodeFlow({
    schema: buildSchema(user),
    defaultValues: { email: user.email, password: '' },
    getDestination: ({ email }) => email,
    sendCode: sendEmailCode,
    onConfirm: async values => {
      await confirmMutation.mutateAsync(values);
      showToast(t('email.done'));
      // Several screens open this one, and goBack would only return to the first step.
      navigation.popTo(navigation.getState().routes.at(-2).name, undefined, {
        merge: true,
      });
    },
  });
  const typedEmail = useWatch({
    control: flow.detailsForm.control,
    name: 'email',
  });
  return (
    <CodeFlowScreen
      flow={flow}
      title={t('email.title')}
      submitTitle={t('code.send')}
      confirmTitle={t('email.confirm')}
      getSentMessage={({ email }) => t('code.sentTo', { destination: email })}
    >
      {user.emailVerified ? (
        <Notice
          tone="success"
          title={t('email.verified')}
          message={t('email.verifiedMessage')}
        />
      ) : (
        <Notice
          tone="warning"
          title={t('email.notVerified')}
          message={t('prompts.emailMessage')}
        />
      )}
      <EmailField hint={t('email.hint')} />
      {isNewEmail(user, typedEmail) && (
        <PasswordField hint={t('settings.passwordHint')} />
      )}
    </CodeFlowScreen>
  );
};
