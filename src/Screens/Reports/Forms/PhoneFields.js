import { useTranslation } from 'react-i18next';
import { PillField } from '../../../Components/Form/ChoiceFields';
import { PhoneField } from '../../../Components/Form/TypedFields';
import { Notice } from '../../../Components/Notice';
import { PHONE_TYPES } from '../../../Utils/inputSchemas';

export const PhoneFields = () => {
  const { t } = useTranslation();
  return (
    <>
      <PillField
        name="type"
        label={t('report.phone.type')}
        options={PHONE_TYPES.map(value => ({
          value,
          label: t(`report.phone.types.${value}`),
        }))}
      />
      <PhoneField
        name="number"
        label={t('report.phone.number')}
        hint={t('report.phone.numberHint')}
      />
      <Notice
        title={t('report.phone.noticeTitle')}
        message={t('report.phone.notice')}
      />
    </>
  );
};
