import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { Card } from '../../../Components/Card';
import { ConfirmSheet } from '../../../Components/ConfirmSheet';
import { EqualColumns } from '../../../Components/Layout';
import { SectionTitle } from '../../../Components/SectionTitle';
import { useDraft } from '../../../Hooks/drafts';
import { getSubmissionTitle } from '../../../Utils/submissions';
import { ReportHeading } from '../Items/ReportHeading';
import { getDraftName } from '../reportDrafts';

const DraftCard = ({ draft, onOpen }) => {
  const { t } = useTranslation();
  const { clearDraft } = useDraft(getDraftName(draft));
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card role="group" aria-label={getSubmissionTitle(draft)}>
      <ReportHeading category={draft.category} caseNumber={draft.caseNumber} />
      <EqualColumns>
        <AppButton
          title={t('report.drafts.resume')}
          variant="outline"
          onPress={() => onOpen(draft)}
        />
        <AppButton
          title={t('report.drafts.delete')}
          variant="dangerText"
          onPress={() => setIsConfirming(true)}
        />
      </EqualColumns>
      {isConfirming && (
        <ConfirmSheet
          title={t('report.drafts.deleteTitle')}
          message={t('report.drafts.deleteMessage')}
          confirmTitle={t('report.drafts.deleteConfirm')}
          isDestructive
          onConfirm={clearDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
};

export const DraftList = ({ drafts, onOpen }) => {
  const { t } = useTranslation();
  return (
    drafts.length > 0 && (
      <>
        <SectionTitle>{t('report.drafts.title')}</SectionTitle>
        {drafts.map(draft => (
          <DraftCard key={draft.id} draft={draft} onOpen={onOpen} />
        ))}
      </>
    )
  );
};
