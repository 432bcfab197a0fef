import { useNavigation } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { AppText } from '../../../Components/AppText';
import { Card } from '../../../Components/Card';
import { ErrorNotice } from '../../../Components/ErrorNotice';
import { IconCircle } from '../../../Components/IconCircle';
import { Column, EqualColumns, Row } from '../../../Components/Layout';
import { showToast } from '../../../Components/Toasts';
import {
  useDeviceUnlockStatus,
  useSetDeviceUnlock,
} from '../../../Hooks/deviceUnlock';
import { usePrompt } from '../../../Hooks/prompts';
import { useUser } from '../../../Hooks/user';
import { ROUTES } from '../../../Navigation/routes';

const PromptCard = ({
  icon,
  tone,
  title,
  message,
  error,
  action,
  onDismiss,
}) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme().theme;
  return (
    <Card>
      <Row isTopAligned>
        {!isLargeText && <IconCircle icon={icon} tone={tone} />}
        <Column isFlexible>
          <AppText variant="bodyStrong" isHeading>
            {title}
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            {message}
          </AppText>
        </Column>
      </Row>
      <ErrorNotice error={error} />
      <EqualColumns>
        <AppButton
          title={t('prompts.notNow')}
          variant="text"

          onPress={onDismiss}
        />
        <AppButton variant="outline" {...action} />
      </EqualColumns>
    </Card>
  );
};

const DeviceUnlockOffer = ({ prompt: { dismiss, preventRepeat } }) => {
  const { t } = useTranslation();
  const { mutateAsync, isPending, error } = useSetDeviceUnlock();
  // The offer is made once, whether or not it is answered.
  useEffect(() => {
    preventRepeat();
  }, [preventRepeat]);
  const enableDeviceUnlock = async () => {
    const [{ status }] = await Promise.allSettled([mutateAsync(true)]);
    if (status === 'fulfilled') {
      dismiss();
      showToast(t('deviceUnlock.enabled'));
    }
  };
  return (
    <PromptCard
      icon="fingerprint"
      tone="violet"
      title={t('prompts.unlockTitle')}
      message={t('prompts.unlockMessage')}
      error={error}
      action={{
        title: t('prompts.unlockAction'),
        isLoading: isPending,
        onPress: enableDeviceUnlock,
      }}
      onDismiss={dismiss}
    />
  );
};

/** Shows Home one card at most: the offer of device unlock, and after it the prompt to verify the email. */
export const SetupPrompt = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { emailVerified } = useUser();
  const unlockStatus = useDeviceUnlockStatus();
  const unlockPrompt = usePrompt('deviceUnlock');
  const emailPrompt = usePrompt('verifyEmail');
  if (!unlockStatus) {
    return null;
  }
  if (
    unlockPrompt.isVisible &&
    unlockStatus.hasScreenLock &&
    !unlockStatus.isEnrolled
  ) {
    return <DeviceUnlockOffer prompt={unlockPrompt} />;
  }
  return (
    emailPrompt.isVisible &&
    !emailVerified && (
      <PromptCard
        icon="email-check-outline"
        tone="teal"
        title={t('prompts.emailTitle')}
        message={t('prompts.emailMessage')}
        action={{
          title: t('prompts.emailAction'),
          onPress: () => navigation.navigate(ROUTES.Email),
        }}
        onDismiss={emailPrompt.dismiss}
      />
    )
  );
};
