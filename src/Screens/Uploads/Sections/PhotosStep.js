import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { AppText } from '../../../Components/AppText';
import { Card } from '../../../Components/Card';
import { ErrorNotice } from '../../../Components/ErrorNotice';
import { EqualColumns, Row } from '../../../Components/Layout';
import { LinkCard } from '../../../Components/LinkCard';
import { Notice } from '../../../Components/Notice';
import { Screen } from '../../../Components/Screen/Screen';
import { MAX_PAGE_COUNT } from '../../../Controllers/pageCapture';
import { useCaseSummary } from '../../../Hooks/submissions';
import { useAnnouncement } from '../../../Hooks/useAnnouncement';
import { ROUTES } from '../../../Navigation/routes';
import {
  getSubmissionAppearance,
  getSubmissionTitle,
} from '../../../Utils/submissions';
import { CaptureErrorNotice } from './CaptureErrorNotice';
import { FramingGuide } from './FramingGuide';
import { PageGrid } from './PageGrid';
import { useStepFrame } from './useStepFrame';

/** @param {{editor: ReturnType<typeof import('../useUploadDraft').useUploadDraft>}} props */
export const PhotosStep = ({ editor, onEditChoice, onOpenPage }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, isCapturing, captureError } = editor;
  const caseSummary = useCaseSummary(draft.caseNumber);
  const pageCount = draft.pages.length;
  const hasPages = pageCount > 0;
  const pageTotal = t('upload.pageTotal', {
    number: pageCount,
    total: MAX_PAGE_COUNT,
  });
  useAnnouncement(hasPages && pageTotal);

  const cameraButton = (
    <AppButton
      title={t('upload.takePhoto')}
      icon="camera-outline"
      variant={hasPages ? 'outline' : 'primary'}
      isDisabled={isCapturing}
      onPress={() => editor.addPages('camera')}
    />
  );
  const libraryButton = (
    <AppButton
      title={t('upload.library')}
      icon="image-multiple-outline"
      variant="outline"
      isDisabled={isCapturing}
      onPress={() => editor.addPages('library')}
    />
  );
  const sendButton = (
    <>
      <ErrorNotice error={editor.sendError} />
      <AppButton
        title={t('upload.send', { count: pageCount })}
        isLoading={editor.isSending}
        isDisabled={isCapturing}
        onPress={() =>
          editor.send(queueItemId =>
            navigation.replace(ROUTES.Receipt, { kind: 'upload', queueItemId }),
          )
        }
      />
    </>
  );

  return (
    <Screen {...useStepFrame(1)} footer={hasPages ? sendButton : cameraButton}>
      <LinkCard
        {...getSubmissionAppearance(draft)}
        title={getSubmissionTitle(draft)}
        subtitle={caseSummary}
        linkTitle={t('common.edit')}
        onPress={onEditChoice}
      />
      <Card>
        <Row isSpread>
          <AppText variant="bodyStrong" isHeading>
            {t('upload.pagesTitle')}
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            {pageTotal}
          </AppText>
        </Row>
        {(hasPages || isCapturing) && (
          <PageGrid
            pages={draft.pages}
            isAdding={isCapturing && pageCount < MAX_PAGE_COUNT}
            onOpenPage={onOpenPage}
            onRemovePage={editor.removePage}
          />
        )}
        {!hasPages && !isCapturing && !captureError && <FramingGuide />}
        {hasPages && (
          <AppText variant="caption" color="secondaryText">
            {t('upload.gridHint')}
          </AppText>
        )}
        <CaptureErrorNotice error={captureError} />
        <EqualColumns>
          {hasPages && cameraButton}
          {libraryButton}
        </EqualColumns>
      </Card>
      <Notice
        icon="lightbulb-on-outline"
        title={t('upload.tipTitle')}
        message={t(`upload.tips.${draft.docType}`)}
      />
    </Screen>
  );
};
