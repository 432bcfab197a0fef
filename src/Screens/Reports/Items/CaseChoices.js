import { useTranslation } from 'react-i18next';
import { RadioList } from '../../../Components/Form/ChoiceFields';
import {
  getCaseAppearance,
  getCaseNumberLabel,
  getCaseTitle,
} from '../../../Utils/cases';

export const CaseChoices = ({ cases, value, onChange }) => {
  const { t } = useTranslation();
  return (
    <RadioList
      label={t('report.caseQuestion')}
      options={cases.map(linkedCase => ({
        ...getCaseAppearance(linkedCase),
        value: linkedCase.caseNumber,
        label: getCaseTitle(linkedCase),
        description: getCaseNumberLabel(linkedCase.caseNumber),
      }))}
      value={value}
      onChange={onChange}
    />
  );
};
