import { useTranslation } from 'react-i18next';
import { DraftRow } from '../../../Components/DraftRow';
import { LabeledCard } from '../../../Components/LabeledCard';
import { useDraft } from '../../../Hooks/drafts';
import { getDraftName } from '../reportDrafts';

const ReportDraftRow = ({ draft, onOpen }) => {
  const { t } = useTranslation();
  const { clearDraft } = useDraft(getDraftName(draft));
  return (
    <DraftRow
      draft={draft}
      deleteMessage={t('report.deleteDraftMessage')}
      onOpen={() => onOpen(draft)}
      onDelete={clearDraft}
    />
  );
};

export const DraftList = ({ drafts, onOpen }) => {
  const { t } = useTranslation();
  return (
    drafts.length > 0 && (
      <LabeledCard label={t('drafts.title')}>
        {drafts.map(draft => (
          <ReportDraftRow key={draft.id} draft={draft} onOpen={onOpen} />
        ))}
      </LabeledCard>
    )
  );
};
