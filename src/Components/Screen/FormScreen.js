import { useTheme } from '@rneui/themed';
import { FormProvider } from 'react-hook-form';
import { AppButton } from '../AppButton';
import { ErrorNotice } from '../ErrorNotice';
import { Screen } from './Screen';

/**
 * A Screen for a useValidatedForm: it provides the form to its fields, and shows the submit button
 * with any error that belongs to no field. The button is also the Retry of a failed request.
 */
export const FormScreen = ({
  form,
  submitTitle,
  submitVariant,
  children,
  ...screenProps
}) => {
  const { isLargeText } = useTheme().theme;
  const errorNotice = <ErrorNotice error={form.submitError} />;
  return (
    <FormProvider {...form}>
      <Screen
        hasForm
        footer={
          <>
            {!isLargeText && errorNotice}
            <AppButton
              title={submitTitle}
              variant={submitVariant}
              isLoading={form.isSubmitting}
              onPress={form.submit}
            />
          </>
        }
        {...screenProps}
      >
        {children}
        {/* In large text the notice would leave the fields no room above the footer. */}
        {isLargeText && errorNotice}
      </Screen>
    </FormProvider>
  );
};
