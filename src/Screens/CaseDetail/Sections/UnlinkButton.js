import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { ConfirmSheet } from '../../../Components/ConfirmSheet';
import { Notice } from '../../../Components/Notice';
import { showToast } from '../../../Components/Toasts';
import { useUnlinkCase } from '../../../Hooks/cases';
import { useUser } from '../../../Hooks/user';

export const UnlinkButton = ({
  linkedCase: { caseNumber, role, verified },
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restoresPaperMail = useUser().paperless && verified && role === 'self';
  const [isConfirming, setIsConfirming] = useState(false);
  const unlink = useUnlinkCase();
  const closeScreen = () => {
    setIsConfirming(false);
    showToast(t('caseDetail.unlinked'));
    navigation.goBack();
  };
  return (
    <>
      <AppButton
        title={t('caseDetail.unlink')}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('caseDetail.unlinkTitle')}
          message={t('caseDetail.unlinkMessage')}
          confirmTitle={t('caseDetail.unlinkConfirm')}
          isDestructive
          isLoading={unlink.isPending}
          error={unlink.error}
          onConfirm={() =>
            unlink.mutate(caseNumber, { onSuccess: closeScreen })
          }
          onClose={() => setIsConfirming(false)}
        >
          {restoresPaperMail && (
            <Notice
              icon="mailbox-outline"
              message={t('caseDetail.unlinkPaperless')}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
};
