import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SwitchField } from '../../../Components/Form/ChoiceFields';
import { TextField } from '../../../Components/Form/TextField';
import { Column, EqualColumns } from '../../../Components/Layout';
import { SectionTitle } from '../../../Components/SectionTitle';

// React Native has no cross-platform autofill hint for a city or a state.
const CITY_AUTOFILL_PROPS = Platform.select({
  android: { autoComplete: 'postal-address-locality' },
  ios: { textContentType: 'addressCity' },
});
const STATE_AUTOFILL_PROPS = Platform.select({
  android: { autoComplete: 'postal-address-region' },
  ios: { textContentType: 'addressState' },
});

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
        autoComplete="address-line1"
        autoCapitalize="words"
      />
      <TextField
        name={`${name}.unit`}
        nextName={`${name}.city`}
        label={t('report.address.unit')}
        autoComplete="address-line2"
      />
      <TextField
        name={`${name}.city`}
        nextName={`${name}.state`}
        label={t('report.address.city')}
        {...CITY_AUTOFILL_PROPS}
        autoCapitalize="words"
      />
      <EqualColumns>
        <TextField
          name={`${name}.state`}
          nextName={`${name}.zip`}
          label={t('report.address.state')}
          {...STATE_AUTOFILL_PROPS}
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
