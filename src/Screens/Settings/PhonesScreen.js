import { useTranslation } from 'react-i18next';
import { AppButton } from '../../Components/AppButton';
import { RowCard } from '../../Components/Card';
import { Notice } from '../../Components/Notice';
import { Screen } from '../../Components/Screen/Screen';
import { EmptyState } from '../../Components/States/EmptyState';
import { useUser } from '../../Hooks/user';
import { ROUTES } from '../../Navigation/routes';
import { PhoneRow } from './Items/PhoneRow';

const MAX_PHONE_COUNT = 5;

/** The `isPaperRestored` param reports that the last change turned paperless off. */
export const PhonesScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { phones, paperless, accessLevel } = useUser();
  const canAddPhone = phones.length < MAX_PHONE_COUNT;
  const openEditor = phoneId =>
    navigation.navigate(ROUTES.EditPhone, { phoneId });
  return (
    <Screen
      title={t('phones.title')}
      footer={
        canAddPhone && (
          <AppButton
            title={t('phones.add')}
            icon="plus"
            onPress={() => openEditor()}
          />
        )
      }
    >
      {route.params?.isPaperRestored && !paperless && (
        <Notice
          tone="warning"
          icon="mailbox-outline"
          title={t('phones.paperRestoredTitle')}
          message={t('phones.paperRestoredMessage')}
          isAnnounced
        />
      )}
      {phones.length === 0 ? (
        <EmptyState
          icon="cellphone"
          title={t('phones.emptyTitle')}
          message={t('phones.emptyMessage')}
        />
      ) : (
        <RowCard>
          {phones.map(phone => (
            <PhoneRow
              key={phone.id}
              phone={phone}
              onPress={() => openEditor(phone.id)}
            />
          ))}
        </RowCard>
      )}
      {!canAddPhone && <Notice message={t('errors.too_many_phones')} />}
      <Notice message={t('phones.agencyNote')}>
        {accessLevel === 'full' && (
          <AppButton
            title={t('phones.reportChange')}
            variant="outline"
            onPress={() =>
              navigation.navigate(ROUTES.ReportChange, { category: 'phone' })
            }
          />
        )}
      </Notice>
    </Screen>
  );
};
