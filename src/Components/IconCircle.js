import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from './AppIcon';

/** An icon, or children, on a circle. tone is primary, success, warning, error, teal, violet or secondaryText. */
export const IconCircle = ({ icon, tone = 'primary', size = 44, children }) => {
  const { theme } = useTheme();
  const tint = theme.tokenStyles.background[`${tone}Tint`];
  return (
    <View
      aria-hidden
      style={[styles.container, tint, { width: size, height: size }]}
    >
      {children ?? (
        <AppIcon name={icon} color={tone} size={Math.max(24, size * 0.48)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
  },
});
