import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillField } from '../../../Components/Form/ChoiceFields';
import { CheckboxListField } from '../Items/CheckboxListField';
import { MoneyField } from '../Items/MoneyField';
import { COST_TYPES, UTILITY_TYPES } from '../reportSchemas';

export const HousingFields = () => {
  const { t } = useTranslation();
  const costType = useWatch({ name: 'costType' });
  return (
    <>
      <PillField
        name="costType"
        label={t('report.housing.costType')}
        options={COST_TYPES.map(value => ({
          value,
          label: t(`report.housing.costTypes.${value}`),
        }))}
      />
      <MoneyField
        name="amountCents"
        label={t(`report.housing.amounts.${costType}`)}
        hint={t('report.housing.amountHint')}
      />
      <CheckboxListField
        name="utilities"
        label={t('report.housing.utilities')}
        hint={t('report.housing.utilitiesHint')}
        options={UTILITY_TYPES.map(value => ({
          value,
          label: t(`report.housing.utilityTypes.${value}`),
        }))}
      />
    </>
  );
};
