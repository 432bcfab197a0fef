import { Pressable, StyleSheet } from 'react-native';
import { useRecordActivity } from '../Context/ActivityContext';

/** A button of at least 48 dp that dims while pressed. */
export const Touchable = ({ style, onPress, ...props }) => {
  const recordActivity = useRecordActivity();
  // TalkBack, switch access and keyboards press a button without a touch event.
  const handlePress = event => {
    recordActivity();
    onPress(event);
  };
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={handlePress}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: 48, minWidth: 48 },
  pressed: { opacity: 0.6 },
});
