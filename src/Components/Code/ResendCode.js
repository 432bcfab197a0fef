import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../Hooks/useCurrentTime';
import { formatCountdown } from '../../Utils/countdown';
import { AppButton } from '../AppButton';
import { ErrorNotice } from '../ErrorNotice';
import { showToast } from '../Toasts';

const RESEND_DELAY_MS = 30_000;
const SECOND_MS = 1000;

/** Offers a new code after a countdown. At the hourly limit it says when more are allowed. */
export const ResendCode = ({ sentAt, onResend }) => {
  const { t } = useTranslation();
  const now = useCurrentTime(SECOND_MS);
  const { mutate, isPending, error } = useMutation({
    mutationFn: onResend,
    onSuccess: () => showToast(t('code.resent')),
  });
  const remainingMs = sentAt + RESEND_DELAY_MS - now;
  const isLimited = Date.parse(error?.retryAt) > now;
  return (
    <>
      <ErrorNotice error={error} />
      {!isLimited && (
        <AppButton
          title={
            remainingMs > 0
              ? t('code.resendIn', { time: formatCountdown(remainingMs) })
              : t('code.resend')
          }
          icon="refresh"
          variant="text"
          isDisabled={remainingMs > 0}
          isLoading={isPending}
          onPress={() => mutate()}
        />
      )}
    </>
  );
};
