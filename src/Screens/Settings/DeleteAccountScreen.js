import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Card } from '../../Components/Card';
import { CheckList } from '../../Components/CheckList';
import { ConfirmSheet } from '../../Components/ConfirmSheet';
import { PasswordField } from '../../Components/Form/PasswordField';
import { FormScreen } from '../../Components/Screen/FormScreen';
import { Hero } from '../../Components/States/Hero';
import { showToast } from '../../Components/Toasts';
import { useSessionController } from '../../Context/SessionContext';
import { useValidatedForm } from '../../Hooks/forms';
import { useUser } from '../../Hooks/user';
import { currentPasswordSchema } from '../../Utils/inputSchemas';
import { UnsentItemsNotice } from './Sections/UnsentItemsNotice';

const confirmationSchema = v.object({ password: currentPasswordSchema });

export const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  const { paperless } = useUser();
  const { deleteAccount } = useSessionController();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useValidatedForm({
    schema: confirmationSchema,
    defaultValues: { password: '' },
    onSubmit: () => setIsConfirming(true),
  });
  const { mutate, isPending } = useMutation({
    mutationFn: password => deleteAccount(password),
    onSuccess: () => showToast(t('deleteAccount.done')),
    onError: error => {
      setIsConfirming(false);
      form.showError(error);
    },
  });
  return (
    <FormScreen
      title={t('deleteAccount.title')}
      form={form}
      submitTitle={t('deleteAccount.submit')}
      submitVariant="danger"
    >
      <UnsentItemsNotice message={t('deleteAccount.unsentMessage')} />
      <Card>
        <Hero
          icon="account-remove-outline"
          tone="error"
          title={t('deleteAccount.heading')}
          message={t('deleteAccount.message')}
        />
        <CheckList
          items={[
            t('deleteAccount.benefitsContinue'),
            t('deleteAccount.submissionsArrive'),
            ...(paperless ? [t('deleteAccount.paperResumes')] : []),
          ]}
        />
      </Card>
      <PasswordField hint={t('settings.passwordHint')} />
      {isConfirming && (
        <ConfirmSheet
          title={t('deleteAccount.confirmTitle')}
          message={t('deleteAccount.confirmMessage')}
          confirmTitle={t('settings.confirmDelete')}
          isDestructive
          isLoading={isPending}
          onConfirm={() => mutate(form.getValues('password'))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FormScreen>
  );
};
