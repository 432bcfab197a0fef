import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { AppText } from '../../../Components/AppText';
import { CaseNumberField } from '../../../Components/Form/TypedFields';
import { FormScreen } from '../../../Components/Screen/FormScreen';
import { useValidatedForm } from '../../../Hooks/forms';
import { useResendRecord } from '../../../Hooks/submissions';
import { useBackOverride } from '../../../Hooks/useBackOverride';
import { caseNumberSchema } from '../../../Utils/inputSchemas';

const resendSchema = v.object({ caseNumber: caseNumberSchema });

/** Resends a refused submission from the server's copy, under a corrected case number. */
export const ResendForm = ({ submission, onClose }) => {
  const { t } = useTranslation();
  const resend = useResendRecord(submission.kind, submission.id);
  const form = useValidatedForm({
    schema: resendSchema,
    defaultValues: { caseNumber: submission.caseNumber },
    onSubmit: async ({ caseNumber }) => {
      try {
        await resend.mutateAsync(caseNumber);
        onClose();
      } catch (error) {
        if (error.code !== 'not_found') {
          throw error;
        }
        // A report needs a verified link to the new number.
        form.setError('caseNumber', { message: 'resend_case_not_linked' });
      }
    },
  });
  useBackOverride(true, onClose);
  return (
    <FormScreen
      form={form}
      title={t('receipt.resendTitle')}
      submitTitle={t('receipt.resend')}
    >
      <AppText>{t('receipt.resendMessage')}</AppText>
      <CaseNumberField />
    </FormScreen>
  );
};
