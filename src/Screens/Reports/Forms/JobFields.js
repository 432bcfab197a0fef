import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillField, SelectField } from '../../../Components/Form/ChoiceFields';
import { TextField } from '../../../Components/Form/TextField';
import { EqualColumns } from '../../../Components/Layout';
import { ChangeDateField } from '../Items/ChangeDateField';
import { MoneyField } from '../Items/MoneyField';
import { JOB_ACTIONS, PAY_FREQUENCIES } from '../reportSchemas';

export const JobFields = () => {
  const { t } = useTranslation();
  const action = useWatch({ name: 'action' });
  return (
    <>
      <PillField
        name="action"
        label={t('report.action')}
        options={JOB_ACTIONS.map(value => ({
          value,
          label: t(`report.job.actions.${value}`),
        }))}
      />
      <TextField
        name="employer"
        nextName="effectiveDate"
        label={t('report.job.employer')}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <ChangeDateField
        name="effectiveDate"
        nextName="hoursPerWeek"
        label={t(`report.job.dates.${action}`)}
      />
      <TextField
        name="hoursPerWeek"
        nextName="payAmountCents"
        label={t('report.job.hours')}
        hint={action === 'end' ? t('report.job.endedHint') : undefined}
        autoComplete="off"
        inputMode="decimal"
      />
      <EqualColumns>
        <MoneyField name="payAmountCents" label={t('report.job.pay')} />
        <SelectField
          name="payFrequency"
          label={t('report.job.frequency')}
          options={PAY_FREQUENCIES.map(value => ({
            value,
            label: t(`report.job.frequencies.${value}`),
          }))}
        />
      </EqualColumns>
    </>
  );
};
