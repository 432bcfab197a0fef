import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deletePhone } from '../../../API/user';
import { AppButton } from '../../../Components/AppButton';
import { ConfirmSheet } from '../../../Components/ConfirmSheet';
import { useUserMutation } from '../../../Hooks/user';
import { formatPhone } from '../../../Utils/formatting';

/** Deletes phone with the password that is typed in form, which also shows a failure. */
export const DeletePhoneButton = ({ phone, form, onDeleted }) => {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useUserMutation(deletePhone);
  const [isConfirming, setIsConfirming] = useState(false);
  const requestConfirmation = async () => {
    form.clearErrors();
    setIsConfirming(await form.trigger('password', { shouldFocus: true }));
  };
  const confirmDeletion = () =>
    mutateAsync({ id: phone.id, password: form.getValues('password') })
      .finally(() => setIsConfirming(false))
      .then(onDeleted, form.showError);
  return (
    <>
      <AppButton
        title={t('phones.delete')}
        icon="trash-can-outline"
        variant="dangerText"
        onPress={requestConfirmation}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('phones.deleteTitle')}
          message={t('phones.deleteMessage', {
            number: formatPhone(phone.number),
          })}
          confirmTitle={t('settings.confirmDelete')}
          isDestructive
          isLoading={isPending}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
