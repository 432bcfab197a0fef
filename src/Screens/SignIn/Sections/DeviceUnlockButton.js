import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { ErrorNotice } from '../../../Components/ErrorNotice';
import { useSessionController } from '../../../Context/SessionContext';
import {
  useDeviceUnlockStatus,
  useEnrollmentMutation,
} from '../../../Hooks/deviceUnlock';

/** It names no account, since the phone may be shared. */
export const DeviceUnlockButton = () => {
  const { t } = useTranslation();
  const status = useDeviceUnlockStatus();
  const { mutate, isPending, error } = useEnrollmentMutation(
    useSessionController().signInWithDevice,
  );
  return (
    <>
      <ErrorNotice error={error} />
      {status?.isEnrolled && (
        <AppButton
          title={t('deviceUnlock.action')}
          icon="fingerprint"
          variant="outline"
          isLoading={isPending}
          onPress={() => mutate()}
        />
      )}
    </>
  );
};
