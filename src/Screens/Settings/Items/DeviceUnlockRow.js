import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../Components/SwitchRow';
import { showToast } from '../../../Components/Toasts';
import {
  isUnlockCanceled,
  useDeviceUnlockStatus,
  useSetDeviceUnlock,
} from '../../../Hooks/deviceUnlock';
import { getErrorMessage } from '../../../Utils/errorMessages';

const showFailure = error => {
  if (!isUnlockCanceled(error)) {
    showToast(getErrorMessage(error), 'error');
  }
};

export const DeviceUnlockRow = () => {
  const { t } = useTranslation();
  const status = useDeviceUnlockStatus();
  const { mutate, isPending } = useSetDeviceUnlock();
  return (
    <SwitchRow
      icon="fingerprint"
      tone="violet"
      title={t('deviceUnlock.title')}
      subtitle={t('deviceUnlock.hint')}
      aria-busy={isPending}
      isOn={Boolean(status?.isEnabled)}
      onChange={isOn => !isPending && mutate(isOn, { onError: showFailure })}
    />
  );
};
