import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '@rneui/themed';

/** A decorative Material Design icon. color is a key of theme.colors. */
export const AppIcon = ({ name, size = 24, color = 'text', style }) => {
  const { theme } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={theme.colors[color]}
      style={style}
    />
  );
};
