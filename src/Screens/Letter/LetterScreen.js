import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton } from '../../Components/IconButton';
import { Screen } from '../../Components/Screen/Screen';
import { ErrorState } from '../../Components/States/ErrorState';
import { showToast } from '../../Components/Toasts';
import { useDevice } from '../../Context/DeviceContext';
import {
  useLetterPdf,
  useLetterQuery,
  useMarkLetterRead,
} from '../../Hooks/letters';
import { LetterPages } from './Sections/LetterPages';
import { LetterProgress } from './Sections/LetterProgress';
import { LetterSummary } from './Sections/LetterSummary';

const UNREADABLE_PDF_ERROR = { code: 'unreadable_pdf' };

// The letter is not kept on the phone, so the usual offline text would not say why it is missing.
const explainError = error =>
  error.isUnreachable ? { ...error, code: 'letter_needs_connection' } : error;

export const LetterScreen = ({ route }) => {
  const { letterId } = route.params;
  const styles = useStyles();
  const { t } = useTranslation();
  const { share } = useDevice();
  const { letter, ...query } = useLetterQuery(letterId);
  const pdf = useLetterPdf(letterId, `${t('letter.title')}.pdf`);
  const markLetterRead = useMarkLetterRead();
  const [unreadableUri, setUnreadableUri] = useState(null);
  const [isFullScreen, setIsFullScreen] = useState(false);

  const isUnreadable = pdf.uri === unreadableUri;
  const isShown = Boolean(letter && pdf.uri) && !isUnreadable;
  const error = isUnreadable
    ? UNREADABLE_PDF_ERROR
    : (!letter && !query.isFetching && query.error) || pdf.error;

  const retry = () => {
    query.refetch();
    pdf.retry();
  };
  const sharePdf = () =>
    share
      .sharePdf(pdf.uri)
      .catch(() => showToast(t('letter.shareFailed'), 'error'));

  if (!isShown) {
    return (
      <Screen title={t('letter.title')}>
        {letter && <LetterSummary letter={letter} />}
        {error ? (
          <ErrorState error={explainError(error)} onRetry={retry} />
        ) : (
          <LetterProgress />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('letter.title')}
      isScrollable={false}
      action={
        <IconButton
          icon="share-variant-outline"
          label={t('letter.share')}
          onPress={sharePdf}
        />
      }
    >
      {!isFullScreen && (
        <ScrollView
          style={styles.summary}
          contentContainerStyle={styles.content}
        >
          <LetterSummary letter={letter} />
        </ScrollView>
      )}
      <LetterPages
        uri={pdf.uri}
        label={letter.title}
        isFullScreen={isFullScreen}
        onFullScreenChange={setIsFullScreen}
        onLoad={() => markLetterRead(letterId)}
        onError={() => setUnreadableUri(pdf.uri)}
      />
    </Screen>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  summary: {
    flexGrow: 0,
    maxHeight: '45%',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: { padding: spacing.lg },
}));
