import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillField, SelectField } from '../../../Components/Form/ChoiceFields';
import { TextField } from '../../../Components/Form/TextField';
import { DateOfBirthField } from '../../../Components/Form/TypedFields';
import { EqualColumns } from '../../../Components/Layout';
import { ChangeDateField } from '../Items/ChangeDateField';
import { HOUSEHOLD_ACTIONS, RELATIONSHIPS } from '../reportSchemas';

export const HouseholdFields = () => {
  const { t } = useTranslation();
  const action = useWatch({ name: 'action' });
  return (
    <>
      <PillField
        name="action"
        label={t('report.action')}
        options={HOUSEHOLD_ACTIONS.map(value => ({
          value,
          label: t(`report.household.actions.${value}`),
        }))}
      />
      {/* Autofill would offer the user's own name, not the member's. */}
      <EqualColumns>
        <TextField
          name="firstName"
          nextName="lastName"
          label={t('report.household.firstName')}
          autoComplete="off"
          autoCapitalize="words"
        />
        <TextField
          name="lastName"
          nextName="dateOfBirth"
          label={t('report.household.lastName')}
          autoComplete="off"
          autoCapitalize="words"
        />
      </EqualColumns>
      <DateOfBirthField nextName="moveDate" />
      <ChangeDateField
        name="moveDate"
        label={t(`report.household.dates.${action}`)}
        hint={action === 'add' ? t('report.household.babyHint') : undefined}
      />
      <SelectField
        name="relationship"
        label={t('report.household.relationship')}
        options={RELATIONSHIPS.map(value => ({
          value,
          label: t(`relationships.${value}`),
        }))}
      />
    </>
  );
};
