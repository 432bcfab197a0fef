import { makeStyles } from '@rneui/themed';

/** The box of a text input, shared by the fields that look like one. */
export const useInputStyles = makeStyles(
  ({ colors, spacing, radius, sizes, typography }) => ({
    box: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md + 1,
      backgroundColor: colors.card,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.fieldBorder,
    },
    focused: {
      borderColor: colors.primary,
      borderWidth: 2,
      paddingHorizontal: spacing.md,
    },
    invalid: {
      borderColor: colors.error,
      borderWidth: 2,
      paddingHorizontal: spacing.md,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      padding: 0,
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: colors.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
    },
    picker: { justifyContent: 'space-between' },
    trailing: { marginRight: -spacing.md },
  }),
);
