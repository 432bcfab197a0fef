import { useTranslation } from 'react-i18next';
import { AppButton } from '../../Components/AppButton';
import { Card, RowCard } from '../../Components/Card';
import { CheckList } from '../../Components/CheckList';
import { callPhone, openLink } from '../../Components/links';
import { ListRow } from '../../Components/ListRow';
import { RenewalBanner } from '../../Components/RenewalBanner';
import { Screen } from '../../Components/Screen/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import { useCase } from '../../Hooks/cases';
import { ROUTES } from '../../Navigation/routes';
import { AGENCY_WEBSITE_URL, HELP_LINE } from '../../Utils/agencyContacts';
import { getCaseTitle, getRenewal, isHealthProgram } from '../../Utils/cases';

const HEALTH_DOCUMENTS = ['income', 'people', 'insurance'];
const MONEY_DOCUMENTS = ['income', 'people', 'housing', 'care'];

export const HowToRenewScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { caseNumber } = route.params;
  const { linkedCase = {} } = useCase(caseNumber);
  const documents = isHealthProgram(linkedCase)
    ? HEALTH_DOCUMENTS
    : MONEY_DOCUMENTS;
  const openWebsite = () => openLink(AGENCY_WEBSITE_URL);
  return (
    <Screen
      title={t('renewal.howTo')}
      footer={
        <AppButton
          title={t('renewal.openWebsite')}
          icon="open-in-new"
          onPress={openWebsite}
        />
      }
    >
      {getRenewal(linkedCase) && (
        <>
          <SectionTitle>{getCaseTitle(linkedCase)}</SectionTitle>
          <RenewalBanner linkedCase={linkedCase} />
        </>
      )}
      <SectionTitle>{t('renewal.gatherTitle')}</SectionTitle>
      <Card>
        <CheckList items={documents.map(name => t(`renewal.gather.${name}`))} />
      </Card>
      <SectionTitle>{t('renewal.waysTitle')}</SectionTitle>
      <RowCard>
        <ListRow
          icon="web"
          tone="primary"
          title={t('renewal.website')}
          subtitle={t('renewal.websiteHint')}
          onPress={openWebsite}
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
    </Screen>
  );
};
