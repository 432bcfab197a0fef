import { Pressable, StyleSheet } from 'react-native';

/** A button of at least 48 dp that dims while pressed. */
export const Touchable = ({ style, ...props }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: 48, minWidth: 48 },
  pressed: { opacity: 0.6 },
});
