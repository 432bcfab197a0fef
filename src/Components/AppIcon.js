import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '@rneui/themed';

/**
 * A decorative Material Design icon.
 *
 * @param {object} props
 * @param {string} [props.color] A key of theme.colors.
 * @param {string} [props.textVariant] Centers the icon on the first line of text of this theme.typography key.
 */
export const AppIcon = ({ name, size = 24, color = 'text', textVariant }) => {
  const { theme } = useTheme();
  const lineHeight =
    textVariant && Math.max(size, theme.typography[textVariant].lineHeight);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={theme.colors[color]}
      style={lineHeight && { lineHeight }}
    />
  );
};
