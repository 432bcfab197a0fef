import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { sendPasswordResetCode } from '../../API/auth';
import { AppText } from '../../Components/AppText';
import { CodeFlowScreen } from '../../Components/Code/CodeFlowScreen';
import { NewPasswordField } from '../../Components/Form/PasswordField';
import {
  DateOfBirthField,
  UsernameField,
} from '../../Components/Form/TypedFields';
import { HelpLineCard } from '../../Components/HelpOptions';
import { Notice } from '../../Components/Notice';
import { useSessionController } from '../../Context/SessionContext';
import { useCodeFlow } from '../../Hooks/codeFlow';
import { ROUTES } from '../../Navigation/routes';
import {
  dateOfBirthSchema,
  newPasswordSchema,
  requiredTextSchema,
} from '../../Utils/inputSchemas';
import { ChannelField } from './ChannelField';

const requestSchema = v.object({
  username: requiredTextSchema,
  channel: v.picklist(['sms', 'email']),
});

export const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { resetPassword } = useSessionController();
  // The server asks a full account for the date of birth, and only after a correct code.
  const [needsDateOfBirth, setNeedsDateOfBirth] = useState(false);

  const confirmReset = async values => {
    try {
      await resetPassword(values);
    } catch (error) {
      if (error.fields?.dateOfBirth !== 'required') {
        throw error;
      }
      setNeedsDateOfBirth(true);
      return;
    }
    navigation.reset({
      routes: [
        { name: ROUTES.Welcome },
        { name: ROUTES.SignIn, params: { resetUsername: values.username } },
      ],
    });
  };

  const flow = useCodeFlow({
    schema: requestSchema,
    defaultValues: { username: route.params?.username ?? '', channel: 'sms' },
    getDestination: ({ username, channel }) => `${channel}:${username}`,
    sendCode: async details => {
      await sendPasswordResetCode(details);
      setNeedsDateOfBirth(false);
    },
    onConfirm: confirmReset,
    extraEntries: {
      newPassword: newPasswordSchema,
      ...(needsDateOfBirth && { dateOfBirth: dateOfBirthSchema }),
    },
    extraDefaults: { newPassword: '', dateOfBirth: '' },
  });

  return (
    <CodeFlowScreen
      flow={flow}
      title={t('forgotPassword.title')}
      steps={[
        t('forgotPassword.steps.account'),
        t('forgotPassword.steps.password'),
      ]}
      submitTitle={t('code.send')}
      confirmTitle={t('forgotPassword.submit')}
      guardsDiscard={false}
      getSentMessage={({ channel }) => t(`forgotPassword.sent.${channel}`)}
      codeContent={
        <>
          <NewPasswordField
            name="newPassword"
            label={t('changePassword.newPassword')}
          />
          {needsDateOfBirth && (
            <>
              <Notice
                message={t('forgotPassword.needsDateOfBirth')}
                isAnnounced
              />
              <DateOfBirthField autoFocus />
            </>
          )}
        </>
      }
    >
      <AppText>{t('forgotPassword.introduction')}</AppText>
      <UsernameField />
      <ChannelField emailDescription={t('forgotPassword.emailCondition')} />
      <HelpLineCard />
    </CodeFlowScreen>
  );
};
