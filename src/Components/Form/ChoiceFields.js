import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { RowCard } from '../Card';
import { ListRow } from '../ListRow';
import { Pills } from '../Pills';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { useInputStyles } from './useInputStyles';

/** @typedef {{value: string, label: string, description?: string, icon?: string, tone?: string}} Option */

/** A single choice among Options, outside a form. */
export const RadioList = ({ label, options, value, onChange }) => (
  <RowCard role="radiogroup" aria-label={label}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={isSelected}
          icon={option.icon}
          tone={option.tone}
          title={option.label}
          subtitle={option.description}
          trailing={
            <AppIcon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'primary' : 'fieldBorder'}
            />
          }
          onPress={() => onChange(option.value)}
        />
      );
    })}
  </RowCard>
);

const ChoiceField = ({ Choices, name, label, hint, options }) => {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame label={label} hint={hint} errorCode={fieldState.error?.message}>
      <Choices
        label={label}
        options={options}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
};

const SheetPicker = ({ label, options, value, isInvalid, onChange }) => {
  const styles = useInputStyles();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  const text = selectedLabel ?? t('fields.choose');
  const selectValue = selectedValue => {
    setIsOpen(false);
    onChange(selectedValue);
  };
  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        style={[styles.box, styles.picker, isInvalid && styles.invalid]}
        onPress={() => setIsOpen(true)}
      >
        <AppText color={selectedLabel ? 'text' : 'secondaryText'}>
          {text}
        </AppText>
        <AppIcon name="chevron-down" color="secondaryText" />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RadioList
            label={label}
            options={options}
            value={value}
            onChange={selectValue}
          />
        </Sheet>
      )}
    </>
  );
};

export const RadioField = props => (
  <ChoiceField Choices={RadioList} {...props} />
);

export const PillField = props => <ChoiceField Choices={Pills} {...props} />;

export const SelectField = props => (
  <ChoiceField Choices={SheetPicker} {...props} />
);

export const SwitchField = ({ name, label, hint }) => {
  const { field } = useController({ name });
  return (
    <RowCard>
      <SwitchRow
        title={label}
        subtitle={hint}
        isOn={field.value}
        onChange={field.onChange}
      />
    </RowCard>
  );
};
