import { makeStyles, useTheme } from '@rneui/themed';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OtpInput } from 'react-native-otp-entry';
import { useReducedMotion } from 'react-native-reanimated';
import { useRecordActivity } from '../../Context/ActivityContext';
import { FieldFrame } from '../Form/FieldFrame';

const CODE_LENGTH = 6;
const CODE_PATTERN = /\b\d{6}\b/;

/** Finds the code in typed or pasted text, which may be a whole message. */
const extractCode = text =>
  CODE_PATTERN.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);

/** The `code` field of the surrounding FormScreen. The library sets both platforms' autofill hints. */
export const CodeField = () => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { theme } = useTheme();
  const { field, fieldState } = useController({ name: 'code' });
  const recordActivity = useRecordActivity();
  const inputRef = useRef(null);
  useImperativeHandle(
    field.ref,
    () => ({ focus: () => inputRef.current?.focus() }),
    [],
  );
  // OtpInput has no value prop.
  useEffect(() => inputRef.current.setValue(field.value), [field.value]);
  return (
    <FieldFrame label={t('code.label')} errorCode={fieldState.error?.message}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={CODE_LENGTH}
        focusColor={theme.colors.primary}
        hideStick={useReducedMotion()}
        textProps={{ allowFontScaling: false, 'aria-hidden': true }}
        textInputProps={{
          'aria-label': t('code.label'),
          'aria-invalid': fieldState.invalid,
          keyboardAppearance: theme.mode,
          // A maximum length would truncate pasted text before extractCode sees it.
          maxLength: undefined,
          value: field.value,
          onChangeText: text => {
            recordActivity();
            field.onChange(extractCode(text));
          },
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: [
            styles.cell,
            fieldState.invalid && styles.invalidCell,
          ],
          focusedPinCodeContainerStyle: styles.focusedCell,
          pinCodeTextStyle: styles.digit,
        }}
      />
    </FieldFrame>
  );
};

const useStyles = makeStyles(({ colors, spacing, radius, typography }) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
  },
  focusedCell: { borderWidth: 2 },
  invalidCell: { borderColor: colors.error, borderWidth: 2 },
  digit: { ...typography.title, color: colors.text },
}));
