import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While isEnabled, the header's arrow, Android's back button and the iOS swipe call onBack instead
 * of closing the screen. onBack receives a function that does close it. Other navigation is unaffected.
 */
export const useBackOverride = (isEnabled, onBack) => {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    const closeScreen = () => navigation.dispatch(action);
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack(closeScreen);
    } else {
      closeScreen();
    }
  });
};
