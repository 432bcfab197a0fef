import { useTheme } from '@rneui/themed';
import { StyleSheet, Text } from 'react-native';

/**
 * @param {object} props Any Text prop, and:
 * @param {string} [props.variant] A key of theme.typography.
 * @param {string} [props.color] A key of theme.colors.
 */
export const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered,
  isHeading,
  style,
  ...props
}) => {
  const { tokenStyles } = useTheme().theme;
  return (
    <Text
      allowFontScaling={false}
      role={isHeading ? 'heading' : undefined}
      style={[
        styles.text,
        tokenStyles.text[variant],
        tokenStyles.color[color],
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
