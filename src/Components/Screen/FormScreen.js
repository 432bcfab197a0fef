import { FormProvider } from 'react-hook-form';
import { ScrollView, useWindowDimensions } from 'react-native';
import { AppButton } from '../AppButton';
import { ErrorNotice } from '../ErrorNotice';
import { Screen } from './Screen';

// In large text, a longer error scrolls, so that the fields keep room above the footer.
const MAX_ERROR_HEIGHT_RATIO = 0.3;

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
