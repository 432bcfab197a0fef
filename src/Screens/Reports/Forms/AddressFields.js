import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SwitchField } from '../../../Components/Form/ChoiceFields';
import { TextField } from '../../../Components/Form/TextField';
import { Column, EqualColumns } from '../../../Components/Layout';
import { SectionTitle } from '../../../Components/SectionTitle';

// React Native has no cross-platform hint for a city or a state, and on Android it maps
// address-line1 to the state and address-line2 to the city.
const buildAutofillProps = (autoComplete, textContentType) =>
  Platform.select({ android: { autoComplete }, ios: { textContentType } });

const AUTOFILL_PROPS = {
  street: buildAutofillProps('street-address', 'streetAddressLine1'),
  unit: buildAutofillProps('postal-address-extended', 'streetAddressLine2'),
  city: buildAutofillProps('postal-address-locality', 'addressCity'),
  state: buildAutofillProps('postal-address-region', 'addressState'),
};

const AddressGroup = ({ name, title, streetHint, nextName }) => {
  const { t } = useTranslation();
  return (
    <Column role="group" aria-label={title} gap="lg">
      <SectionTitle>{title}</SectionTitle>
      <TextField
        name={`${name}.street`}
        nextName={`${name}.unit`}
        label={t('report.address.street')}
        hint={streetHint}
        {...AUTOFILL_PROPS.street}
        autoCapitalize="words"
      />
      <TextField
        name={`${name}.unit`}
        nextName={`${name}.city`}
        label={t('report.address.unit')}
        {...AUTOFILL_PROPS.unit}
      />
      <TextField
        name={`${name}.city`}
        nextName={`${name}.state`}
        label={t('report.address.city')}
        {...AUTOFILL_PROPS.city}
        autoCapitalize="words"
      />
      <EqualColumns>
        <TextField
          name={`${name}.state`}
          nextName={`${name}.zip`}
          label={t('report.address.state')}
          {...AUTOFILL_PROPS.state}
          autoCapitalize="characters"
        />
        <TextField
          name={`${name}.zip`}
          nextName={nextName}
          label={t('report.address.zip')}
          autoComplete="postal-code"
          inputMode="numeric"
        />
      </EqualColumns>
    </Column>
  );
};

export const AddressFields = () => {
  const { t } = useTranslation();
  const isSameAsHome = useWatch({ name: 'mailingSameAsHome' });
  return (
    <>
      <AddressGroup
        name="home"
        title={t('report.address.home')}
        nextName={isSameAsHome ? undefined : 'mailing.street'}
      />
      <SwitchField
        name="mailingSameAsHome"
        label={t('report.address.mailingSameAsHome')}
      />
      {!isSameAsHome && (
        <AddressGroup
          name="mailing"
          title={t('report.address.mailing')}
          streetHint={t('report.address.mailingHint')}
        />
      )}
    </>
  );
};
