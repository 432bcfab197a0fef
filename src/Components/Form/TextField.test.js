import { screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { i18n } from '../../Locales/i18n';
import { TextField } from './TextField';

const ZipForm = ({ nextName }) => (
  <FormProvider {...useForm({ defaultValues: { zip: '' } })}>
    <TextField name="zip" label="ZIP" inputMode="numeric" nextName={nextName} />
  </FormProvider>
);

beforeAll(() => i18n.changeLanguage('es'));

test.each([
  ['city', 'Continuar'],
  [undefined, 'Listo'],
])(
  'with nextName %s, labels the iOS number pad button %s',
  (nextName, expectedLabel) => {
    renderWithProviders(<ZipForm nextName={nextName} />);

    expect(screen.getByLabelText('ZIP')).toHaveProp(
      'inputAccessoryViewButtonLabel',
      expectedLabel,
    );
  },
);
