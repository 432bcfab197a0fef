import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef } from 'react';
import { get, useForm } from 'react-hook-form';

/**
 * useForm with a valibot schema, and `submit`, which validates and then awaits onSubmit with the
 * schema's output. An ApiError's `fields` appear under their fields; any other error becomes `submitError`.
 */
export const useValidatedForm = ({ schema, onSubmit, ...options }) => {
  const form = useForm({
    resolver: valibotResolver(schema, { abortPipeEarly: true }),
    ...options,
  });
  const isRunning = useRef(false);

  const showError = error => {
    const fieldErrors = Object.entries(error.fields ?? {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    fieldErrors.forEach(([name, code], index) =>
      form.setError(name, { message: code }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) {
      form.setError('root.submit', { cause: error });
    }
  };

  const submit = async () => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    await form.handleSubmit(async values => {
      try {
        await onSubmit(values);
      } catch (error) {
        showError(error);
      }
    })();
    isRunning.current = false;
  };

  return {
    ...form,
    submit,
    showError,
    isSubmitting: form.formState.isSubmitting,
    submitError: form.formState.errors.root?.submit?.cause,
  };
};
