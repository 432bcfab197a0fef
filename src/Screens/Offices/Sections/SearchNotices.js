import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { AppText } from '../../../Components/AppText';
import { Notice } from '../../../Components/Notice';
import { useDevice } from '../../../Context/DeviceContext';
import { useAnnouncement } from '../../../Hooks/useAnnouncement';
import { getFieldErrorMessage } from '../../../Utils/errorMessages';

/** Explains why the typed ZIP or the location request started no search. */
export const SearchNotice = ({ search: { isZipInvalid, locationError } }) => {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  if (isZipInvalid) {
    return (
      <Notice
        tone="error"
        message={getFieldErrorMessage('invalid_zip')}
        isAnnounced
      />
    );
  }
  if (!locationError) {
    return null;
  }
  const isDenied = locationError.code === 'location_denied';
  return (
    <Notice
      tone="warning"
      icon="crosshairs-off"
      title={
        isDenied ? t('offices.locationDenied') : t('offices.locationFailed')
      }
      message={t('offices.typeZipInstead')}
      isAnnounced
    >
      {isDenied && (
        <AppButton
          title={t('offices.openSettings')}
          variant="outline"
          onPress={permissions.openSettings}
        />
      )}
    </Notice>
  );
};

/** Names the position from which distances are measured. */
export const OriginCaption = ({
  origin: { zip, city, state, approximate },
}) => {
  const { t } = useTranslation();
  const originName = city ? `${city}, ${state} ${zip}` : zip;
  const caption = zip
    ? t('offices.nearestTo', { originName })
    : t('offices.nearestToYou');
  useAnnouncement(caption);
  return approximate ? (
    <Notice
      title={t('offices.approximateTitle')}
      message={t('offices.approximateMessage', { zip })}
    />
  ) : (
    <AppText variant="secondary" color="secondaryText">
      {caption}
    </AppText>
  );
};
