import { StyleSheet } from 'react-native';
import { AppIcon } from './AppIcon';
import { Touchable } from './Touchable';

/** label is what a screen reader speaks. The default color suits the header. */
export const IconButton = ({
  icon,
  label,
  color = 'onHeader',
  size = 26,
  style,
  children,
  ...props
}) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...props}>
    <AppIcon name={icon} color={color} size={size} />
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
