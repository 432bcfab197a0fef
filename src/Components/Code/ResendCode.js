import { makeStyles } from '@rneui/themed';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentTime } from '../../Hooks/useCurrentTime';
import { formatCountdown, SECOND_MS } from '../../Utils/durations';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { ErrorNotice } from '../ErrorNotice';
import { showToast } from '../Toasts';

const RESEND_DELAY_MS = 30_000;

/** Offers a new code after a countdown. At the hourly limit it says when more are allowed. */
export const ResendCode = ({ sentAt, onResend }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const now = useCurrentTime(SECOND_MS);
  const { mutate, isPending, error } = useMutation({
    mutationFn: onResend,
    onSuccess: () => showToast(t('code.resent')),
  });
  const remainingMs = sentAt + RESEND_DELAY_MS - now;
  const isLimited = Date.parse(error?.retryAt) > now;
  if (remainingMs > 0) {
    return (
      <View style={styles.countdown}>
        <AppText role="timer" color="secondaryText" isCentered>
          {t('code.resendIn', { time: formatCountdown(remainingMs) })}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      {!isLimited && (
        <AppButton
          title={t('code.resend')}
          icon="refresh"
          variant="text"
          isLoading={isPending}
          onPress={() => mutate()}
        />
      )}
    </>
  );
};

// The height is the button's, so that the fields below do not move when it appears.
const useStyles = makeStyles(({ sizes }) => ({
  countdown: { minHeight: sizes.control, justifyContent: 'center' },
}));
