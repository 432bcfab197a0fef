import { useEffect, useState } from 'react';
import { useDraft } from '../../../Hooks/drafts';
import { useValidatedForm } from '../../../Hooks/forms';
import { useQueueHold, useQueueItem } from '../../../Hooks/queue';
import { useBackOverride } from '../../../Hooks/useBackOverride';
import { getDraftName, isBlankDraft } from '../reportDrafts';
import { REPORT_SCHEMAS } from '../reportSchemas';
import { DetailsStep } from './DetailsStep';
import { ReviewStep } from './ReviewStep';

/**
 * The Details and Review steps of one draft, which it stores on each change.
 *
 * @param {object} props
 * @param {import('../reportDrafts').ReportDraft} props.initialDraft
 * @param {() => void} [props.onBack] Replaces closing the screen when the user goes back from Details.
 */
export const ReportEditor = ({ initialDraft, cases, onBack }) => {
  const { id, category, isEdit } = initialDraft;
  const [caseNumber, setCaseNumber] = useState(initialDraft.caseNumber);
  const [reviewedPayload, setReviewedPayload] = useState(null);
  const { saveDraft, clearDraft } = useDraft(getDraftName(initialDraft));
  const serverFieldErrors = useQueueItem(id)?.error?.fields;
  const form = useValidatedForm({
    schema: REPORT_SCHEMAS[category],
    defaultValues: initialDraft.values,
    // An edit validates as the user types, which clears a server error once its field changes.
    mode: isEdit ? 'onChange' : 'onSubmit',
    onSubmit: setReviewedPayload,
  });
  const { setError, watch } = form;
  const showDetails = () => setReviewedPayload(null);

  useQueueHold(isEdit ? id : undefined);
  useBackOverride(
    Boolean(reviewedPayload || onBack),
    reviewedPayload ? showDetails : onBack,
  );

  useEffect(() => {
    Object.entries(serverFieldErrors ?? {}).forEach(([name, code], index) =>
      setError(name, { message: code }, { shouldFocus: index === 0 }),
    );
  }, [serverFieldErrors, setError]);

  useEffect(() => {
    const subscription = watch((values, { name }) => {
      if (!name) {
        return;
      }
      const draft = { ...initialDraft, caseNumber, values };
      if (isBlankDraft(draft)) {
        clearDraft();
      } else {
        saveDraft(draft);
      }
    });
    return subscription.unsubscribe;
  }, [watch, initialDraft, caseNumber, saveDraft, clearDraft]);

  const changeCase = chosenNumber => {
    setCaseNumber(chosenNumber);
    saveDraft({
      ...initialDraft,
      caseNumber: chosenNumber,
      values: form.getValues(),
    });
  };

  return reviewedPayload ? (
    <ReviewStep
      draft={{ ...initialDraft, caseNumber }}
      payload={reviewedPayload}
      cases={cases}
      onChangeCase={changeCase}
      onEdit={showDetails}
    />
  ) : (
    <DetailsStep form={form} category={category} />
  );
};
