import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useRecordActivity } from '../../Context/ActivityContext';
import { AppText } from '../AppText';
import { FieldFrame } from './FieldFrame';
import { useInputStyles } from './useInputStyles';

/**
 * A text input of the surrounding FormScreen.
 *
 * @param {object} props Any TextInput prop, and:
 * @param {string} [props.nextName] The field that the return key focuses. Without it, the key submits.
 * @param {(text: string) => string} [props.formatText] Rewrites the text as it is typed.
 */
export const TextField = ({
  name,
  label,
  hint,
  nextName,
  prefix,
  trailing,
  formatText = text => text,
  ...inputProps
}) => {
  const styles = useInputStyles();
  const { t } = useTranslation();
  const { theme } = useTheme();
  const form = useFormContext();
  const { field, fieldState } = useController({ name });
  const recordActivity = useRecordActivity();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorCode={fieldState.error?.message}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          fieldState.invalid && styles.invalid,
        ]}
      >
        {Boolean(prefix) && <AppText color="secondaryText">{prefix}</AppText>}
        <TextInput
          ref={field.ref}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          accessibilityHint={hint}
          value={field.value}
          onChangeText={text => {
            recordActivity();
            field.onChange(formatText(text));
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          returnKeyType={nextName ? 'next' : 'done'}
          // iOS labels a number pad's button in English otherwise.
          inputAccessoryViewButtonLabel={
            nextName ? t('common.continue') : t('common.done')
          }
          submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() =>
            nextName ? form.setFocus(nextName) : form.submit()
          }
          allowFontScaling={false}
          autoCorrect={false}
          keyboardAppearance={theme.mode}
          placeholderTextColor={theme.colors.secondaryText}
          style={styles.input}
          {...inputProps}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </FieldFrame>
  );
};
