import { useTranslation } from 'react-i18next';
import { Hero } from '../../../Components/States/Hero';
import { useCaseSummary } from '../../../Hooks/submissions';
import { useAnnouncement } from '../../../Hooks/useAnnouncement';
import { getSubmissionTitle } from '../../../Utils/submissions';

/** The outcome, above what was sent and for which case. */
export const ReceiptHero = ({ submission, icon, tone, title }) => {
  const { t } = useTranslation();
  const { pageCount, caseNumber } = submission;
  const description = [
    getSubmissionTitle(submission),
    pageCount && t('submissions.pageCount', { count: pageCount }),
  ]
    .filter(Boolean)
    .join(' · ');
  useAnnouncement(title);
  return (
    <Hero
      icon={icon}
      tone={tone}
      title={title}
      message={`${description}\n${useCaseSummary(caseNumber)}`}
    />
  );
};
