import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUser } from '../Hooks/user';
import { ROUTES } from '../Navigation/routes';
import { getChannelContacts } from '../Utils/alertChannels';
import { ListRow } from './ListRow';

const CHANNELS = {
  sms: { icon: 'message-text-outline', route: ROUTES.Phones },
  email: { icon: 'at', route: ROUTES.Email },
};

/** Shows where a channel's alerts go, or that it has no verified contact, and opens that contact's settings. */
export const ChannelContactRow = ({ channel }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contacts = getChannelContacts(useUser())[channel];
  const { icon, route } = CHANNELS[channel];
  const hasContact = contacts.length > 0;
  return (
    <ListRow
      icon={hasContact ? icon : 'alert-outline'}
      tone={hasContact ? 'primary' : 'warning'}
      title={t(`channels.${channel}`)}
      subtitle={
        hasContact ? contacts.join('\n') : t(`channels.noContact.${channel}`)
      }
      onPress={() => navigation.navigate(route)}
    />
  );
};
