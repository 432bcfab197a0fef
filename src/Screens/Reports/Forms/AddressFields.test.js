import { screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { BLANK_VALUES } from '../formValues';
import { AddressFields } from './AddressFields';

// AddressFields selects its hints at import, so the platform is replaced before it.
jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.android'),
);

const AddressForm = () => (
  <FormProvider {...useForm({ defaultValues: BLANK_VALUES.address })}>
    <AddressFields />
  </FormProvider>
);

test.each([
  ['Street address', 'street-address'],
  ['Apartment or unit (optional)', 'postal-address-extended'],
  ['City', 'postal-address-locality'],
  ['State', 'postal-address-region'],
])('gives %s the Android autofill hint %s', (label, expectedHint) => {
  renderWithProviders(<AddressForm />);

  expect(screen.getByLabelText(label)).toHaveProp('autoComplete', expectedHint);
});
