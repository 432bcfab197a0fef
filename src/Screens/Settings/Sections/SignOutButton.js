import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { ConfirmSheet } from '../../../Components/ConfirmSheet';
import { useSessionController } from '../../../Context/SessionContext';
import { useDeviceUnlockStatus } from '../../../Hooks/deviceUnlock';
import { UnsentItemsNotice } from './UnsentItemsNotice';

export const SignOutButton = () => {
  const { t } = useTranslation();
  const { endSession } = useSessionController();
  const unlockStatus = useDeviceUnlockStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <AppButton
        title={t('signOut.action')}
        icon="logout"
        variant="outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('signOut.title')}
          message={
            unlockStatus?.isEnabled
              ? t('signOut.messageWithUnlock')
              : t('signOut.message')
          }
          confirmTitle={t('signOut.confirm')}
          onConfirm={() => endSession('signOut')}
          onClose={() => setIsConfirming(false)}
        >
          <UnsentItemsNotice message={t('signOut.unsentMessage')} />
        </ConfirmSheet>
      )}
    </>
  );
};
