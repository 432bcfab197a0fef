import { useTranslation } from 'react-i18next';
import { ReportSummary } from '../../../Components/ReportSummary';
import { SectionTitle } from '../../../Components/SectionTitle';

/** The answers of a change report. An upload, and another person's report, has no payload. */
export const ReportDetails = ({ submission: { category, payload } }) => {
  const { t } = useTranslation();
  return payload ? (
    <>
      <SectionTitle>{t('receipt.answers')}</SectionTitle>
      <ReportSummary category={category} payload={payload} />
    </>
  ) : null;
};
