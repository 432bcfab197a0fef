import { makeStyles, useTheme } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { AppText } from '../../../Components/AppText';
import { IconButton } from '../../../Components/IconButton';
import { Row } from '../../../Components/Layout';
import { Notice } from '../../../Components/Notice';
import { Screen } from '../../../Components/Screen/Screen';
import { usePageUri } from '../usePageUri';
import { CaptureErrorNotice } from './CaptureErrorNotice';
import { PageSwitcher } from './PageSwitcher';
import { RemovePageSheet } from './RemovePageSheet';
import { ZoomableImage } from './ZoomableImage';

const PageAction = ({ label, color = 'primary', isDisabled, ...props }) => {
  const styles = useStyles();
  const { isLargeText } = useTheme().theme;
  return (
    <IconButton
      label={label}
      color={color}
      size={isLargeText ? 32 : 26}
      disabled={isDisabled}
      style={[styles.action, isDisabled && styles.disabled]}
      {...props}
    >
      {!isLargeText && (
        <AppText variant="captionStrong" color={color} isCentered>
          {label}
        </AppText>
      )}
    </IconButton>
  );
};

/** One page of a draft at full size, with retake, reorder and remove. */
export const PageEditor = ({ editor, pageIndex, onChangeIndex, onClose }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const [isRemoving, setIsRemoving] = useState(false);
  const [retakenPage, setRetakenPage] = useState(null);
  const { pages } = editor.draft;
  const page = pages[pageIndex];
  const uri = usePageUri(page);
  const captureError = retakenPage === page && editor.captureError;

  const retakePage = source => {
    setRetakenPage(page);
    editor.retakePage(page, source);
  };
  const movePage = index => {
    editor.movePage(page, index);
    onChangeIndex(index);
  };

  const actions = (
    <Row gap="xs" isTopAligned>
      <PageAction
        icon="camera-retake-outline"
        label={t('upload.retake')}
        isDisabled={editor.isCapturing}
        onPress={() => retakePage('camera')}
      />
      <PageAction
        icon="arrow-collapse-left"
        label={t('upload.moveEarlier')}
        isDisabled={pageIndex === 0}
        onPress={() => movePage(pageIndex - 1)}
      />
      <PageAction
        icon="arrow-collapse-right"
        label={t('upload.moveLater')}
        isDisabled={pageIndex === pages.length - 1}
        onPress={() => movePage(pageIndex + 1)}
      />
      <PageAction
        icon="trash-can-outline"
        color="error"
        label={t('upload.remove')}
        isDisabled={editor.isCapturing}
        onPress={() => setIsRemoving(true)}
      />
    </Row>
  );

  const renderContent = () => {
    if (editor.isCapturing) {
      return (
        <ActivityIndicator
          accessibilityLabel={t('upload.addingPage')}
          size="large"
          color={colors.primary}
          style={styles.indicator}
        />
      );
    }
    if (captureError || uri === null) {
      return (
        <ScrollView contentContainerStyle={styles.notices}>
          {uri === null && (
            <Notice tone="error" message={t('errors.page_missing')} />
          )}
          <CaptureErrorNotice
            error={captureError}
            onUseLibrary={() => retakePage('library')}
          />
        </ScrollView>
      );
    }
    return (
      uri && (
        <ZoomableImage
          key={uri}
          uri={uri}
          label={t('pageViewer.image', { number: pageIndex + 1 })}
        />
      )
    );
  };

  return (
    <Screen
      title={t('upload.checkPage')}
      action={
        <IconButton icon="check" label={t('common.done')} onPress={onClose} />
      }
      subheader={
        <PageSwitcher
          pageIndex={pageIndex}
          pageCount={pages.length}
          onChangeIndex={onChangeIndex}
        />
      }
      isScrollable={false}
      footer={actions}
    >
      {renderContent()}
      {isRemoving && (
        <RemovePageSheet
          pageNumber={pageIndex + 1}
          onConfirm={() => {
            onClose();
            editor.removePage(page);
          }}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Screen>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  action: { flex: 1, gap: 2 },
  disabled: { opacity: 0.4 },
  indicator: { flex: 1 },
  notices: { gap: spacing.md, padding: spacing.lg },
}));
