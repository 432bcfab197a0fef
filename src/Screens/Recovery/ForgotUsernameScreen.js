import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { recoverUsername } from '../../API/auth';
import { AppButton } from '../../Components/AppButton';
import { AppText } from '../../Components/AppText';
import { EmailField, PhoneField } from '../../Components/Form/TypedFields';
import { HelpLineCard } from '../../Components/HelpOptions';
import { FormScreen } from '../../Components/Screen/FormScreen';
import { Screen } from '../../Components/Screen/Screen';
import { EmptyState } from '../../Components/States/EmptyState';
import { useValidatedForm } from '../../Hooks/forms';
import { useAnnouncement } from '../../Hooks/useAnnouncement';
import { emailSchema, phoneSchema } from '../../Utils/inputSchemas';
import { ChannelField } from './ChannelField';

const contactSchema = v.variant('channel', [
  v.object({ channel: v.literal('sms'), phone: phoneSchema }),
  v.object({ channel: v.literal('email'), email: emailSchema }),
]);

/** It is the same whether or not an account matches. */
const Confirmation = ({ onDone, onRetry }) => {
  const { t } = useTranslation();
  useAnnouncement(t('forgotUsername.sentMessage'));
  return (
    <Screen
      title={t('forgotUsername.title')}
      footer={<AppButton title={t('forgotUsername.done')} onPress={onDone} />}
    >
      <EmptyState
        icon="send-check-outline"
        tone="success"
        title={t('forgotUsername.sentTitle')}
        message={t('forgotUsername.sentMessage')}
      >
        <AppButton
          title={t('forgotUsername.tryAnother')}
          variant="text"
          onPress={onRetry}
        />
      </EmptyState>
      <HelpLineCard />
    </Screen>
  );
};

export const ForgotUsernameScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [isSent, setIsSent] = useState(false);
  const form = useValidatedForm({
    schema: contactSchema,
    defaultValues: { channel: 'sms', phone: '', email: '' },
    onSubmit: async ({ phone, email }) => {
      await recoverUsername({ phone, email });
      setIsSent(true);
    },
  });
  const channel = useWatch({ control: form.control, name: 'channel' });
  if (isSent) {
    return (
      <Confirmation
        onDone={() => navigation.goBack()}
        onRetry={() => setIsSent(false)}
      />
    );
  }
  return (
    <FormScreen
      title={t('forgotUsername.title')}
      form={form}
      submitTitle={t('forgotUsername.submit')}
    >
      <AppText>{t('forgotUsername.introduction')}</AppText>
      <ChannelField />
      {channel === 'sms' ? <PhoneField /> : <EmailField />}
    </FormScreen>
  );
};
