import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { DiscardGuard } from '../../Components/DiscardGuard';
import { RadioField } from '../../Components/Form/ChoiceFields';
import {
  CaseNumberField,
  DateOfBirthField,
} from '../../Components/Form/TypedFields';
import { HelpOptions } from '../../Components/HelpOptions';
import { FormScreen } from '../../Components/Screen/FormScreen';
import { showToast } from '../../Components/Toasts';
import { useLinkCase } from '../../Hooks/cases';
import { useValidatedForm } from '../../Hooks/forms';
import { ROUTES } from '../../Navigation/routes';
import { caseNumberSchema, dateOfBirthSchema } from '../../Utils/inputSchemas';

const linkCaseSchema = v.object({
  role: v.picklist(['self', 'representative']),
  caseNumber: caseNumberSchema,
  dateOfBirth: dateOfBirthSchema,
});

export const LinkCaseScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const linkCase = useLinkCase();
  const form = useValidatedForm({
    schema: linkCaseSchema,
    defaultValues: { role: 'self', caseNumber: '', dateOfBirth: '' },
    onSubmit: async link => {
      const { caseNumber } = await linkCase.mutateAsync(link);
      showToast(t('linkCase.linked'));
      navigation.replace(ROUTES.CaseDetail, { caseNumber });
    },
  });
  return (
    <FormScreen
      title={t('cases.link')}
      form={form}
      submitTitle={t('linkCase.submit')}
    >
      <RadioField
        name="role"
        label={t('linkCase.role')}
        options={[
          { value: 'self', label: t('linkCase.self') },
          {
            value: 'representative',
            label: t('linkCase.representative'),
            description: t('linkCase.representativeHint'),
          },
        ]}
      />
      <CaseNumberField nextName="dateOfBirth" />
      <DateOfBirthField
        label={t('linkCase.dateOfBirth')}
        hint={t('linkCase.dateOfBirthHint')}
      />
      {form.submitError?.retryAt && <HelpOptions />}
      <DiscardGuard isDirty={form.formState.isDirty} />
    </FormScreen>
  );
};
