import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Notice } from './Notice';

const VISIBILITY_TIME_MS = 5000;

/** @param {'success' | 'error' | 'primary'} tone */
export const showToast = (message, tone = 'success') =>
  Toast.show({ type: 'notice', text1: message, props: { tone } });

const ToastNotice = ({ message, tone }) => {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Notice tone={tone} message={message} isAnnounced />
    </View>
  );
};

const TOAST_CONFIG = {
  notice: ({ text1, props, isVisible }) =>
    isVisible ? <ToastNotice message={text1} tone={props.tone} /> : null,
};

const NO_ANIMATION = { type: 'timing', duration: 0 };

// The offset leaves the header visible.
const HEADER_CLEARANCE = 60;

export const ToastHost = () => (
  <Toast
    config={TOAST_CONFIG}
    type="notice"
    swipeable={false}
    animationConfig={useReducedMotion() ? NO_ANIMATION : undefined}
    topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE}
    visibilityTime={VISIBILITY_TIME_MS}
  />
);

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  toast: {
    // A toast must not take a tap that was meant for the screen under it.
    pointerEvents: 'none',
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderRadius: radius.card,
    boxShadow: `0 4px 16px -4px ${colors.backdrop}`,
  },
}));
