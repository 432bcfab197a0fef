import { useTranslation } from 'react-i18next';
import { Stepper } from '../../../Components/Stepper';

const STEPS = ['choose', 'details', 'review'];

export const ReportStepper = ({ step }) => {
  const { t } = useTranslation();
  return (
    <Stepper
      steps={STEPS.map(name => t(`report.steps.${name}`))}
      currentIndex={STEPS.indexOf(step)}
    />
  );
};
