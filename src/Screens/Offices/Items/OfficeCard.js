import { useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../../Components/AppButton';
import { AppText } from '../../../Components/AppText';
import { Card } from '../../../Components/Card';
import { Column, EqualColumns, Row } from '../../../Components/Layout';
import { callPhone, openLink } from '../../../Components/links';
import { StatusChip } from '../../../Components/StatusChip';
import { formatMiles, getDirectionsUrl } from '../geography';

export const KIND_APPEARANCES = {
  agency: { icon: 'bank', tone: 'primary' },
  partner: { icon: 'hand-heart', tone: 'teal' },
};

/** An office's address, hours and actions, below heading. */
export const OfficeDetails = ({ office, heading }) => {
  const { t, i18n } = useTranslation();
  const { name, kind, address, phone } = office;
  const hours = (i18n.language === 'es' && office.spanishHours) || office.hours;
  return (
    <>
      <Column gap="xs">
        {heading}
        <AppText variant="secondary" color="secondaryText">
          {hours ? `${address}\n${hours}` : address}
        </AppText>
      </Column>
      <StatusChip
        {...KIND_APPEARANCES[kind]}
        label={t(`offices.kinds.${kind}`)}
      />
      <EqualColumns>
        <AppButton
          title={t('offices.directions')}
          aria-label={t('offices.directionsTo', { name })}
          icon="directions"
          onPress={() => openLink(getDirectionsUrl(office))}
        />
        {Boolean(phone) && (
          <AppButton
            title={t('offices.call')}
            aria-label={t('offices.callOffice', { name })}
            icon="phone-outline"
            variant="outline"
            onPress={() => callPhone(phone)}
          />
        )}
      </EqualColumns>
    </>
  );
};

/** @param {{office: import('../../../API/offices').Office}} props */
export const OfficeCard = ({ office }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme().theme;
  const miles = formatMiles(office.distanceMiles);
  const HeadingLayout = isLargeText ? Column : Row;
  return (
    <Card role="group" aria-label={office.name}>
      <OfficeDetails
        office={office}
        heading={
          <HeadingLayout style={styles.heading}>
            <AppText variant="bodyStrong" isHeading>
              {office.name}
            </AppText>
            <AppText
              variant="bodyStrong"
              color="primary"
              accessibilityLabel={t('offices.milesAway', { miles })}
              style={styles.distance}
            >
              {t('offices.miles', { miles })}
            </AppText>
          </HeadingLayout>
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', justifyContent: 'space-between' },
  distance: { flexShrink: 0 },
});
