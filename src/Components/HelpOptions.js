import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../Navigation/routes';
import { HELP_LINE } from '../Utils/agencyContacts';
import { RowCard } from './Card';
import { callPhone } from './links';
import { ListRow } from './ListRow';

export const HelpLineRow = () => {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="phone-outline"
      tone="primary"
      title={t('helpOptions.call')}
      subtitle={t('helpOptions.callHint')}
      onPress={() => callPhone(HELP_LINE)}
    />
  );
};

export const FindOfficeRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="map-marker-outline"
      tone="error"
      title={t('helpOptions.office')}
      subtitle={t('helpOptions.officeHint')}
      onPress={() => navigation.navigate(ROUTES.Offices)}
    />
  );
};

export const HelpLineCard = () => (
  <RowCard>
    <HelpLineRow />
  </RowCard>
);

/** The two ways to reach a person, for any state that the app cannot resolve. */
export const HelpOptions = () => (
  <RowCard>
    <HelpLineRow />
    <FindOfficeRow />
  </RowCard>
);
