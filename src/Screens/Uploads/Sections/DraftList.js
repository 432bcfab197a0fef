import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../Components/AppText';
import { RowCard } from '../../../Components/Card';
import { ConfirmSheet } from '../../../Components/ConfirmSheet';
import { IconButton } from '../../../Components/IconButton';
import { Column, Row } from '../../../Components/Layout';
import { ListRow } from '../../../Components/ListRow';
import { useAllDrafts, useDraft } from '../../../Hooks/drafts';
import { useSubmissionQueue } from '../../../Hooks/queue';
import { getCaseNumberLabel } from '../../../Utils/cases';
import { getSubmissionTitle } from '../../../Utils/submissions';
import { listUploadDrafts } from '../uploadDrafts';

const DraftRow = ({ draft, onOpen }) => {
  const { t } = useTranslation();
  const { releasePages } = useSubmissionQueue();
  const { clearDraft } = useDraft(draft.name);
  const [isConfirming, setIsConfirming] = useState(false);
  const title = getSubmissionTitle(draft);
  const deleteDraft = async () => {
    if (await clearDraft()) {
      await releasePages(draft.pages);
    }
  };
  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          icon="file-edit-outline"
          tone="warning"
          title={title}
          subtitle={[
            t('submissions.pageCount', { count: draft.pages.length }),
            getCaseNumberLabel(draft.caseNumber),
          ].join(' · ')}
          trailing={false}
          onPress={onOpen}
        >
          <AppText variant="label" color="primary">
            {t('upload.drafts.resume')}
          </AppText>
        </ListRow>
      </Column>
      <IconButton
        icon="trash-can-outline"
        color="secondaryText"
        size={24}
        label={t('upload.drafts.delete', { title })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('upload.drafts.deleteTitle')}
          message={t('upload.drafts.deleteMessage')}
          confirmTitle={t('upload.drafts.deleteConfirm')}
          isDestructive
          onConfirm={deleteDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
};

/** The uploads that the user started and did not send. */
export const DraftList = ({ excludedName, onOpenDraft }) => {
  const { t } = useTranslation();
  const drafts = listUploadDrafts(useAllDrafts()).filter(
    draft => draft.name !== excludedName,
  );
  return (
    drafts.length > 0 && (
      <Column gap="sm">
        <AppText variant="label" isHeading>
          {t('upload.drafts.title')}
        </AppText>
        <RowCard>
          {drafts.map(draft => (
            <DraftRow
              key={draft.name}
              draft={draft}
              onOpen={() => onOpenDraft(draft)}
            />
          ))}
        </RowCard>
      </Column>
    )
  );
};
