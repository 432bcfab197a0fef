import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { AppButton } from '../../../Components/AppButton';
import { AppText } from '../../../Components/AppText';
import { DiscardGuard } from '../../../Components/DiscardGuard';
import { RadioField } from '../../../Components/Form/ChoiceFields';
import { CaseNumberField } from '../../../Components/Form/TypedFields';
import { Screen } from '../../../Components/Screen/Screen';
import { LoadingState } from '../../../Components/States/LoadingState';
import { useCasesQuery } from '../../../Hooks/cases';
import { useValidatedForm } from '../../../Hooks/forms';
import {
  getCaseAppearance,
  getCaseNumberLabel,
  getCaseTitle,
} from '../../../Utils/cases';
import { caseNumberSchema } from '../../../Utils/inputSchemas';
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
          caseChoice: v.pipe(v.string(), v.nonEmpty('choice_required')),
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
  const { errors, dirtyFields } = form.formState;
  const caseOptions = [
    ...cases.map(item => ({
      ...getCaseAppearance(item),
      value: item.caseNumber,
      label: getCaseTitle(item),
      description: item.verified && getCaseNumberLabel(item.caseNumber),
    })),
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
  const footer = (
    <>
      {/* A list's own error may be scrolled out of view. */}
      {(errors.caseChoice || errors.docType) && (
        <AppText variant="secondaryStrong" color="error" isCentered>
          {errors.caseChoice ? t('upload.chooseCase') : t('upload.chooseType')}
        </AppText>
      )}
      <AppButton title={t('common.continue')} onPress={form.submit} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen {...useStepFrame(0)} hasForm footer={footer}>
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
            label={t('upload.caseQuestion')}
            options={caseOptions}
          />
        )}
        {form.watch('caseChoice') === TYPED_CASE && <CaseNumberField />}
        <RadioField
          name="docType"
          label={t('upload.typeQuestion')}
          options={docTypeOptions}
        />
      </Screen>
    </FormProvider>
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
