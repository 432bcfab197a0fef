import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { DiscardGuard } from '../../../Components/DiscardGuard';
import { RadioField } from '../../../Components/Form/ChoiceFields';
import { CaseNumberField } from '../../../Components/Form/TypedFields';
import { FormScreen } from '../../../Components/Screen/FormScreen';
import { Screen } from '../../../Components/Screen/Screen';
import { LoadingState } from '../../../Components/States/LoadingState';
import { useCasesQuery } from '../../../Hooks/cases';
import { useValidatedForm } from '../../../Hooks/forms';
import { buildCaseOption } from '../../../Utils/cases';
import {
  caseNumberSchema,
  requiredChoiceSchema,
} from '../../../Utils/inputSchemas';
import { DOC_TYPES, getSubmissionAppearance } from '../../../Utils/submissions';
import { DraftList } from './DraftList';
import { RequestList } from './RequestList';
import { useStepFrame } from './useStepFrame';

const TYPED_CASE = 'typed';

const docTypeSchema = v.picklist(DOC_TYPES, 'choice_required');
const choiceSchema = v.lazy(({ caseChoice }) =>
  v.object(
    caseChoice === TYPED_CASE
      ? { caseNumber: caseNumberSchema, docType: docTypeSchema }
      : {
          caseChoice: requiredChoiceSchema,
          docType: docTypeSchema,
        },
  ),
);

const getInitialCaseChoice = (cases, caseNumber) => {
  if (caseNumber) {
    return cases.some(item => item.caseNumber === caseNumber)
      ? caseNumber
      : TYPED_CASE;
  }
  return cases.length > 1 ? '' : (cases[0]?.caseNumber ?? TYPED_CASE);
};

const ChoiceForm = ({ draft, cases, onContinue, onOpenDraft }) => {
  const { t } = useTranslation();
  const initialCaseChoice = getInitialCaseChoice(cases, draft.caseNumber);
  const form = useValidatedForm({
    schema: choiceSchema,
    defaultValues: {
      caseChoice: initialCaseChoice,
      caseNumber: (initialCaseChoice === TYPED_CASE && draft.caseNumber) || '',
      docType: draft.docType ?? '',
    },
    onSubmit: ({ caseChoice, caseNumber = caseChoice, docType }) =>
      onContinue({ caseNumber, docType }),
  });
  const { dirtyFields } = form.formState;
  const caseOptions = [
    ...cases.map(buildCaseOption),
    {
      value: TYPED_CASE,
      icon: 'dialpad',
      tone: 'secondaryText',
      label: t('upload.otherCase'),
    },
  ];
  const docTypeOptions = DOC_TYPES.map(docType => ({
    ...getSubmissionAppearance({ docType }),
    value: docType,
    label: t(`docTypes.${docType}`),
    description: t(`upload.examples.${docType}`),
  }));
  return (
    <FormScreen
      {...useStepFrame(0)}
      form={form}
      submitTitle={t('common.continue')}
    >
      {onOpenDraft && (
        <>
          <DiscardGuard isDirty={Boolean(dirtyFields.caseNumber)} />
          <DraftList excludedName={draft.name} onOpenDraft={onOpenDraft} />
          <RequestList
            caseNumber={draft.caseNumber}
            onOpenDraft={onOpenDraft}
          />
        </>
      )}
      {cases.length > 0 && (
        <RadioField
          name="caseChoice"
          label={t('fields.caseQuestion')}
          options={caseOptions}
        />
      )}
      {form.watch('caseChoice') === TYPED_CASE && <CaseNumberField />}
      <RadioField
        name="docType"
        label={t('upload.typeQuestion')}
        options={docTypeOptions}
      />
    </FormScreen>
  );
};

/** Asks for the case and the document type. With onOpenDraft, it also offers unfinished drafts and open requests. */
export const ChooseStep = props => {
  const query = useCasesQuery();
  const frame = useStepFrame(0);
  // If the cases cannot be loaded, the user types the number.
  return query.data || query.isFetched ? (
    <ChoiceForm {...props} cases={query.data?.items ?? []} />
  ) : (
    <Screen {...frame}>
      <LoadingState />
    </Screen>
  );
};
