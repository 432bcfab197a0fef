import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** A single choice among a few short options: [{value, label}]. label names the group for a screen reader. */
export const Pills = ({ label, options, value, onChange }) => {
  const styles = useStyles();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="sm"
      isWrapping
      style={styles.group}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'onPrimary' : 'text'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  group: { flexShrink: 1 },
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
