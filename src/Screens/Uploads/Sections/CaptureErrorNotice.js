import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { Notice } from '../../../Components/Notice';
import { useDevice } from '../../../Context/DeviceContext';
import { getErrorMessage } from '../../../Utils/errorMessages';

const CAMERA_ERROR_CODES = [
  'camera_denied',
  'camera_unavailable',
  'camera_failed',
];

/** Explains why a page was not added. Pass onUseLibrary where the screen has no library button of its own. */
export const CaptureErrorNotice = ({ error, onUseLibrary }) => {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  if (!error) {
    return null;
  }
  const isCameraError = CAMERA_ERROR_CODES.includes(error.code);
  return (
    <Notice
      tone="warning"
      icon={isCameraError ? 'camera-off-outline' : undefined}
      message={getErrorMessage(error)}
      isAnnounced
    >
      {isCameraError && onUseLibrary && (
        <AppButton
          title={t('upload.library')}
          variant="outline"
          onPress={onUseLibrary}
        />
      )}
      {error.code === 'camera_denied' && (
        <AppButton
          title={t('upload.openSettings')}
          variant="outline"
          onPress={permissions.openSettings}
        />
      )}
    </Notice>
  );
};
