import { useTranslation } from 'react-i18next';
import { DraftRow } from '../../../Components/DraftRow';
import { LabeledCard } from '../../../Components/LabeledCard';
import { useAllDrafts, useDraft } from '../../../Hooks/drafts';
import { useSubmissionQueue } from '../../../Hooks/queue';
import { listUploadDrafts } from '../uploadDrafts';

const UploadDraftRow = ({ draft, onOpen }) => {
  const { t } = useTranslation();
  const { releasePages } = useSubmissionQueue();
  const { clearDraft } = useDraft(draft.name);
  const deleteDraft = async () => {
    if (await clearDraft()) {
      await releasePages(draft.pages);
    }
  };
  return (
    <DraftRow
      draft={draft}
      detail={t('submissions.pageCount', { count: draft.pages.length })}
      deleteMessage={t('upload.deleteDraftMessage')}
      onOpen={() => onOpen(draft)}
      onDelete={deleteDraft}
    />
  );
};

export const DraftList = ({ excludedName, onOpenDraft }) => {
  const { t } = useTranslation();
  const drafts = listUploadDrafts(useAllDrafts()).filter(
    draft => draft.name !== excludedName,
  );
  return (
    drafts.length > 0 && (
      <LabeledCard label={t('drafts.title')}>
        {drafts.map(draft => (
          <UploadDraftRow key={draft.name} draft={draft} onOpen={onOpenDraft} />
        ))}
      </LabeledCard>
    )
  );
};
