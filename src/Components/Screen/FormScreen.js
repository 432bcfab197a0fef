import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { ErrorNotice } from '../ErrorNotice';
import { Screen } from './Screen';

// In large text, a longer error scrolls, so that the fields keep room above the footer.
const MAX_ERROR_HEIGHT_RATIO = 0.3;

const hasMissingChoice = errors =>
  Object.values(errors)
    .flat()
    .some(error => error?.message === 'choice_required');

/**
 * A Screen for a useValidatedForm: it provides the form to its fields, and shows the submit button
 * with any error that belongs to no field. The button is also the Retry of a failed request.
 */
export const FormScreen = ({
  form,
  submitTitle,
  submitVariant,
  ...screenProps
}) => {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_ERROR_HEIGHT_RATIO;
  return (
    <FormProvider {...form}>
      <Screen
        hasForm
        footer={
          <>
            {form.submitError && (
              <ScrollView style={{ maxHeight }} persistentScrollbar>
                <ErrorNotice error={form.submitError} />
              </ScrollView>
            )}
            {/* A choice cannot take the focus, so its own error may be scrolled out of view. */}
            {hasMissingChoice(form.formState.errors) && (
              <AppText variant="secondaryStrong" color="error" isCentered>
                {t('fields.missingChoice')}
              </AppText>
            )}
            <AppButton
              title={submitTitle}
              variant={submitVariant}
              isLoading={form.isSubmitting}
              onPress={form.submit}
            />
          </>
        }
        {...screenProps}
      />
    </FormProvider>
  );
};
