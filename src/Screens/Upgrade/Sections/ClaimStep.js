import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { DiscardGuard } from '../../../Components/DiscardGuard';
import { TextField } from '../../../Components/Form/TextField';
import {
  CaseNumberField,
  DateOfBirthField,
} from '../../../Components/Form/TypedFields';
import { HelpOptions } from '../../../Components/HelpOptions';
import { Notice } from '../../../Components/Notice';
import { FormScreen } from '../../../Components/Screen/FormScreen';

export const ClaimStep = ({ form, ...screenProps }) => {
  const { t } = useTranslation();
  const [showsNoSsnHelp, setShowsNoSsnHelp] = useState(false);
  return (
    <FormScreen form={form} submitTitle={t('common.continue')} {...screenProps}>
      <Notice icon="shield-check-outline" message={t('upgrade.privacy')} />
      <CaseNumberField nextName="dateOfBirth" />
      <DateOfBirthField label={t('upgrade.dateOfBirth')} nextName="ssnLast4" />
      <TextField
        name="ssnLast4"
        label={t('upgrade.ssnLast4')}
        inputMode="numeric"
        autoComplete="off"
      />
      {showsNoSsnHelp ? (
        <>
          <Notice
            title={t('upgrade.noSsnTitle')}
            message={t('upgrade.noSsnMessage')}
            isAnnounced
          />
          <HelpOptions />
        </>
      ) : (
        <AppButton
          title={t('upgrade.noSsn')}
          variant="text"
          onPress={() => setShowsNoSsnHelp(true)}
        />
      )}
      <DiscardGuard isDirty={form.formState.isDirty} />
    </FormScreen>
  );
};
