import { useTranslation } from 'react-i18next';
import { RowCard } from '../../Components/Card';
import { ListRow } from '../../Components/ListRow';
import { Screen } from '../../Components/Screen/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import { useUser } from '../../Hooks/user';
import { ROUTES } from '../../Navigation/routes';
import { formatPhone } from '../../Utils/formatting';
import { DeviceUnlockRow } from './Items/DeviceUnlockRow';
import { EmailStatusChip } from './Items/EmailStatusChip';
import { LanguageRow } from './Items/LanguageRow';
import { ProfileCard } from './Sections/ProfileCard';
import { SignOutButton } from './Sections/SignOutButton';

export const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useUser();
  const primaryPhone = user.phones.find(phone => phone.isPrimary);
  return (
    <Screen title={t('settings.title')}>
      <ProfileCard user={user} />

      <SectionTitle>{t('settings.contactSection')}</SectionTitle>
      <RowCard>
        <ListRow
          icon="cellphone"
          title={t('phones.title')}
          subtitle={
            primaryPhone
              ? formatPhone(primaryPhone.number)
              : t('phones.emptyTitle')
          }
          onPress={() => navigation.navigate(ROUTES.Phones)}
        />
        <ListRow
          icon="email-outline"
          tone="teal"
          title={t('email.title')}
          subtitle={user.email}
          onPress={() => navigation.navigate(ROUTES.Email)}
        >
          <EmailStatusChip isVerified={user.emailVerified} />
        </ListRow>
        <ListRow
          icon="bell-outline"
          tone="warning"
          title={t('settings.alerts')}
          subtitle={t('settings.alertsHint')}
          onPress={() => navigation.navigate(ROUTES.AlertPreferences)}
        />
        <ListRow
          icon="leaf"
          tone="success"
          title={t('settings.paperless')}
          subtitle={
            user.paperless
              ? t('settings.paperlessOn')
              : t('settings.paperlessOff')
          }
          onPress={() => navigation.navigate(ROUTES.Paperless)}
        />
      </RowCard>

      <SectionTitle>{t('settings.securitySection')}</SectionTitle>
      <RowCard>
        <ListRow
          icon="lock-outline"
          title={t('changePassword.title')}
          onPress={() => navigation.navigate(ROUTES.ChangePassword)}
        />
        <DeviceUnlockRow />
      </RowCard>

      <SectionTitle>{t('settings.generalSection')}</SectionTitle>
      <RowCard>
        <LanguageRow />
        <ListRow
          icon="help-circle-outline"
          title={t('welcome.help')}
          onPress={() => navigation.navigate(ROUTES.Help)}
        />
        <ListRow
          icon="account-remove-outline"
          tone="error"
          title={t('deleteAccount.title')}
          onPress={() => navigation.navigate(ROUTES.DeleteAccount)}
        />
      </RowCard>

      <SignOutButton />
    </Screen>
  );
};
