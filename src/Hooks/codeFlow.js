import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { MINUTE_MS } from '../Utils/durations';
import { codeSchema } from '../Utils/inputSchemas';
import { useValidatedForm } from './forms';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

/**
 * The state of a CodeFlowScreen: a details form that sends a code, then a form that confirms it.
 * A server error on a details field returns to that form, with everything typed.
 *
 * @param {object} options
 * @param {(details: object) => string | null} options.getDestination Identifies where the code goes; null when none is needed.
 * @param {(details: object) => Promise<unknown>} options.sendCode
 * @param {(values: object) => Promise<unknown>} options.onConfirm Receives the values of both forms.
 * @param {object} [options.extraEntries] Schemas of the fields that accompany the code, with extraDefaults.
 */
export const useCodeFlow = ({
  schema,
  defaultValues,
  getDestination,
  sendCode,
  onConfirm,
  extraEntries,
  extraDefaults,
}) => {
  // The details are null during the first step.
  const [details, setDetails] = useState(null);
  const [sentCode, setSentCode] = useState(null);
  const [detailsError, setDetailsError] = useState(null);

  const codeForm = useValidatedForm({
    schema: v.object({ code: codeSchema, ...extraEntries }),
    defaultValues: { code: '', ...extraDefaults },
    onSubmit: async values => {
      try {
        await onConfirm({ ...details, ...values });
      } catch (error) {
        if (!Object.keys(error.fields ?? {}).some(name => name in details)) {
          throw error;
        }
        setDetails(null);
        setDetailsError(error);
      }
    },
  });

  const requestCode = async values => {
    await sendCode(values);
    setSentCode({ destination: getDestination(values), sentAt: Date.now() });
    codeForm.reset({ ...codeForm.getValues(), code: '' });
  };

  const detailsForm = useValidatedForm({
    schema,
    defaultValues,
    onSubmit: async values => {
      const destination = getDestination(values);
      if (destination === null) {
        await onConfirm(values);
        return;
      }
      // Only 3 codes are sent an hour, so one that is still valid is reused.
      const hasValidCode =
        sentCode?.destination === destination &&
        Date.now() - sentCode.sentAt < CODE_LIFETIME_MS;
      if (!hasValidCode) {
        await requestCode(values);
      }
      setDetails(values);
    },
  });

  // The field can take focus only after the first step has mounted again.
  useEffect(() => {
    if (detailsError) {
      detailsForm.showError(detailsError);
      setDetailsError(null);
    }
  }, [detailsError, detailsForm]);

  return {
    codeForm,
    details,
    detailsForm,
    sentAt: sentCode?.sentAt,
    resendCode: () => requestCode(details),
    returnToDetails: () => setDetails(null),
  };
};
