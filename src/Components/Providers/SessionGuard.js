import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityContext } from '../../Context/ActivityContext';
import {
  useIdleTimer,
  useLanguageSync,
  useOfflineSignInCompletion,
} from '../../Hooks/session';
import { useAnnouncement } from '../../Hooks/useAnnouncement';
import { useCurrentTime } from '../../Hooks/useCurrentTime';
import { formatCountdown, SECOND_MS } from '../../Utils/durations';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { BluebonnetMark } from '../BluebonnetMark';
import { Sheet } from '../Sheet';
import { SheetOverlayProvider } from './SheetOverlayProvider';

const IdleWarning = ({ timeoutAt, onContinue }) => {
  const { t } = useTranslation();
  const remainingMs = timeoutAt - useCurrentTime(SECOND_MS);
  useAnnouncement(`${t('idle.title')} ${t('idle.message')}`);
  return (
    <Sheet title={t('idle.title')} onClose={onContinue}>
      <AppText role="timer" variant="amount" color="primary" isCentered>
        {formatCountdown(remainingMs)}
      </AppText>
      <AppText>{t('idle.message')}</AppText>
      <AppButton title={t('idle.stay')} onPress={onContinue} />
    </Sheet>
  );
};

/** Surrounds the signed-in screens: it times out an idle session and completes an offline sign-in. */
export const SessionGuard = ({ children }) => {
  const styles = useStyles();
  const { isInBackground, recordActivity, timeoutAt } = useIdleTimer();
  useOfflineSignInCompletion();
  useLanguageSync();
  const observeTouch = () => {
    recordActivity();
    return false;
  };
  const overlay = (
    <>
      {timeoutAt !== null && (
        <IdleWarning timeoutAt={timeoutAt} onContinue={recordActivity} />
      )}
      {/* On resume the last frame shows before the timer can run, so it must hold no personal data. */}
      {isInBackground && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <BluebonnetMark size={112} />
        </View>
      )}
    </>
  );
  return (
    <ActivityContext value={recordActivity}>
      <SheetOverlayProvider overlay={overlay}>
        <View
          style={styles.content}
          onStartShouldSetResponderCapture={observeTouch}
        >
          {children}
        </View>
      </SheetOverlayProvider>
    </ActivityContext>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  content: { flex: 1 },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));
