import { makeStyles, useTheme } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';
import { getUploadPagePath } from '../../API/uploads';
import { Screen } from '../../Components/Screen/Screen';
import { ErrorState } from '../../Components/States/ErrorState';
import { QueryPlaceholder } from '../../Components/States/QueryStatus';
import { useDownload } from '../../Hooks/downloads';
import { useRecordQuery } from '../../Hooks/submissions';
import { getSubmissionTitle } from '../../Utils/submissions';
import { PageSwitcher } from './Sections/PageSwitcher';
import { ZoomableImage } from './Sections/ZoomableImage';

const SentPage = ({ uploadId, pageNumber }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const { uri, error, retry } = useDownload(
    getUploadPagePath(uploadId, pageNumber),
    `page-${pageNumber}.jpg`,
  );
  if (error) {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <ErrorState error={error} onRetry={retry} />
      </ScrollView>
    );
  }
  return uri ? (
    <ZoomableImage
      uri={uri}
      label={t('pageViewer.image', { number: pageNumber })}
    />
  ) : (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      size="large"
      color={colors.onHeader}
      style={styles.indicator}
    />
  );
};

/** Shows the pages of a sent upload. It downloads one page at a time, to spare the user's data. */
export const UploadPagesScreen = ({ route }) => {
  const { t } = useTranslation();
  const { uploadId } = route.params;
  const query = useRecordQuery('upload', uploadId);
  const [pageIndex, setPageIndex] = useState(0);
  if (!query.data) {
    return (
      <Screen title={t('upload.pagesTitle')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title={getSubmissionTitle(query.data)}
      subheader={
        <PageSwitcher
          pageIndex={pageIndex}
          pageCount={query.data.pageCount}
          onChangeIndex={setPageIndex}
        />
      }
      isScrollable={false}
    >
      <SentPage
        key={pageIndex}
        uploadId={uploadId}
        pageNumber={pageIndex + 1}
      />
    </Screen>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  error: { flexGrow: 1, padding: spacing.lg },
  indicator: { flex: 1, backgroundColor: colors.photoBackground },
}));
