import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../Components/Screen/Screen';
import { LoadingState } from '../../Components/States/LoadingState';
import { useAllDrafts } from '../../Hooks/drafts';
import { useQueueItem } from '../../Hooks/queue';
import { useBackOverride } from '../../Hooks/useBackOverride';
import { ChooseStep } from './Sections/ChooseStep';
import { PageEditor } from './Sections/PageEditor';
import { PhotosStep } from './Sections/PhotosStep';
import { findOrCreateDraft, getEditDraft } from './uploadDrafts';
import { useUploadDraft } from './useUploadDraft';

const DraftSteps = ({ initialDraft, onOpenDraft }) => {
  const editor = useUploadDraft(initialDraft);
  const { draft } = editor;
  const [isChoosing, setIsChoosing] = useState(
    !draft.caseNumber || !draft.docType,
  );
  const [viewedIndex, setViewedIndex] = useState(null);
  const isViewingPage =
    viewedIndex !== null && viewedIndex < draft.pages.length;
  const isEditingChoice =
    isChoosing && Boolean(draft.caseNumber && draft.docType);
  const showPhotos = () => {
    setIsChoosing(false);
    setViewedIndex(null);
  };
  useBackOverride(isViewingPage || isEditingChoice, showPhotos);

  if (isChoosing) {
    return (
      <ChooseStep
        draft={draft}
        onOpenDraft={isEditingChoice ? undefined : onOpenDraft}
        onContinue={async choice => {
          await editor.saveChoice(choice);
          showPhotos();
        }}
      />
    );
  }
  return isViewingPage ? (
    <PageEditor
      editor={editor}
      pageIndex={viewedIndex}
      onChangeIndex={setViewedIndex}
      onClose={showPhotos}
    />
  ) : (
    <PhotosStep
      editor={editor}
      onEditChoice={() => setIsChoosing(true)}
      onOpenPage={setViewedIndex}
    />
  );
};

const UploadFlow = ({ params, allDrafts }) => {
  const queueItem = useQueueItem(params.queueItemId);
  const [initialDraft, setInitialDraft] = useState(() =>
    queueItem
      ? getEditDraft(allDrafts, queueItem)
      : findOrCreateDraft(allDrafts, params),
  );
  return (
    <DraftSteps
      key={initialDraft.name}
      initialDraft={initialDraft}
      onOpenDraft={setInitialDraft}
    />
  );
};

export const UploadScreen = ({ route: { params = {} } }) => {
  const { t } = useTranslation();
  const allDrafts = useAllDrafts();
  return allDrafts ? (
    <UploadFlow
      key={JSON.stringify(params)}
      params={params}
      allDrafts={allDrafts}
    />
  ) : (
    <Screen title={t('upload.title')}>
      <LoadingState />
    </Screen>
  );
};
