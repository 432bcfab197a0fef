import { makeStyles } from '@rneui/themed';
import { AppIcon } from '../../../Components/AppIcon';
import { AppText } from '../../../Components/AppText';
import { Touchable } from '../../../Components/Touchable';

/** One channel of one alert type. Without isAvailable it shows as off, because nothing would be delivered. */
export const ChannelSwitch = ({
  title,
  label,
  isOn,
  isAvailable,
  onChange,
}) => {
  const styles = useStyles();
  const isChecked = isOn && isAvailable;
  const color = isChecked ? 'primary' : 'secondaryText';
  const offIcon = isAvailable ? 'checkbox-blank-circle-outline' : 'cancel';
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      disabled={!isAvailable}
      onPress={() => onChange(!isOn)}
      style={[
        styles.control,
        isChecked && styles.checked,
        !isAvailable && styles.unavailable,
      ]}
    >
      <AppIcon
        name={isChecked ? 'check-circle' : offIcon}
        color={color}
        size={18}
      />
      <AppText variant="secondaryStrong" color={color}>
        {title}
      </AppText>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  control: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  checked: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  unavailable: {
    backgroundColor: colors.background,
    borderColor: colors.divider,
  },
}));
