import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { RadioField } from '../../../Components/Form/ChoiceFields';
import { IconButton } from '../../../Components/IconButton';
import { FormScreen } from '../../../Components/Screen/FormScreen';
import { useValidatedForm } from '../../../Hooks/forms';
import { ROUTES } from '../../../Navigation/routes';
import { buildCaseOption } from '../../../Utils/cases';
import { requiredChoiceSchema } from '../../../Utils/inputSchemas';
import { REPORT_CATEGORY_APPEARANCES } from '../../../Utils/submissions';
import { findOrCreateDraft, listReportDrafts } from '../reportDrafts';
import { DraftList } from './DraftList';
import { ReportStepper } from './ReportStepper';

const choiceSchema = v.object({
  caseNumber: requiredChoiceSchema,
  category: requiredChoiceSchema,
});

export const ChooseStep = ({
  cases,
  allDrafts,
  initialChoice,
  onOpenDraft,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const initialCase =
    cases.length === 1
      ? cases[0]
      : cases.find(({ caseNumber }) => caseNumber === initialChoice.caseNumber);
  const form = useValidatedForm({
    schema: choiceSchema,
    defaultValues: {
      caseNumber: initialCase?.caseNumber ?? '',
      category: initialChoice.category ?? '',
    },
    onSubmit: choice => onOpenDraft(findOrCreateDraft(allDrafts, choice)),
  });

  return (
    <FormScreen
      title={t('report.title')}
      action={
        <IconButton
          icon="history"
          label={t('reports.title')}
          onPress={() => navigation.navigate(ROUTES.Reports)}
        />
      }
      subheader={<ReportStepper step="choose" />}
      form={form}
      submitTitle={t('common.continue')}
    >
      <DraftList drafts={listReportDrafts(allDrafts)} onOpen={onOpenDraft} />
      <RadioField
        name="caseNumber"
        label={t('fields.caseQuestion')}
        options={cases.map(buildCaseOption)}
      />
      <RadioField
        name="category"
        label={t('report.action')}
        options={Object.entries(REPORT_CATEGORY_APPEARANCES).map(
          ([value, appearance]) => ({
            ...appearance,
            value,
            label: t(`report.categories.${value}`),
            description: t(`report.examples.${value}`),
          }),
        )}
      />
    </FormScreen>
  );
};
