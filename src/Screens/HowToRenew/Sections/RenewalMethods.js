import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../Components/Card';
import { callPhone, openLink } from '../../../Components/links';
import { ListRow } from '../../../Components/ListRow';
import { SectionTitle } from '../../../Components/SectionTitle';
import { ROUTES } from '../../../Navigation/routes';
import { AGENCY_WEBSITE_URL, HELP_LINE } from '../../../Utils/agencyContacts';

export const openAgencyWebsite = () => openLink(AGENCY_WEBSITE_URL);

export const RenewalMethods = ({ caseNumber }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>{t('renewal.waysTitle')}</SectionTitle>
      <RowCard>
        <ListRow
          icon="web"
          tone="primary"
          title={t('renewal.website')}
          subtitle={t('renewal.websiteHint')}
          onPress={openAgencyWebsite}
        />
        <ListRow
          icon="phone-outline"
          tone="success"
          title={t('renewal.phone')}
          subtitle={t('renewal.phoneHint')}
          onPress={() => callPhone(HELP_LINE)}
        />
        <ListRow
          icon="camera-outline"
          tone="teal"
          title={t('renewal.photo')}
          subtitle={t('renewal.photoHint')}
          onPress={() =>
            navigation.navigate(ROUTES.Upload, { caseNumber, docType: 'other' })
          }
        />
        <ListRow
          icon="map-marker-outline"
          tone="error"
          title={t('renewal.office')}
          subtitle={t('renewal.officeHint')}
          onPress={() => navigation.navigate(ROUTES.Offices)}
        />
      </RowCard>
    </>
  );
};
