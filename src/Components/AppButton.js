import { makeStyles, useTheme } from '@rneui/themed';
import { ActivityIndicator } from 'react-native';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  outline: 'primary',
  text: 'primary',
  dangerText: 'error',
};

/**
 * @param {object} props
 * @param {keyof CONTENT_COLORS} [props.variant]
 * @param {boolean} [props.isLoading] Shows progress and ignores taps.
 */
export const AppButton = ({
  title,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
  ...props
}) => {
  const styles = useStyles();
  const { theme } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={theme.colors[color]} />
      )}
      {!isLoading && icon && !theme.isLargeText && (
        <AppIcon name={icon} color={color} size={20} />
      )}
      <AppText variant="bodyStrong" color={color} isCentered>
        {title}
      </AppText>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius, sizes }) => ({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.error },
  outline: {
    backgroundColor: colors.card,
    borderColor: colors.primary,
    borderWidth: 1,
  },
  text: { paddingHorizontal: 0 },
  dangerText: { paddingHorizontal: 0 },
  disabled: { opacity: 0.5 },
}));
