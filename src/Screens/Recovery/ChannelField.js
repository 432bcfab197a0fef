import { useTranslation } from 'react-i18next';
import { RadioField } from '../../Components/Form/ChoiceFields';

/** The choice between `sms` and `email`. */
export const ChannelField = ({ emailDescription }) => {
  const { t } = useTranslation();
  return (
    <RadioField
      name="channel"
      label={t('recovery.channel')}
      options={[
        {
          value: 'sms',
          label: t('recovery.bySms'),
          icon: 'message-text-outline',
        },
        {
          value: 'email',
          label: t('recovery.byEmail'),
          description: emailDescription,
          icon: 'email-outline',
          tone: 'teal',
        },
      ]}
    />
  );
};
