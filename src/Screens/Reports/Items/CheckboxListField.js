import { useController } from 'react-hook-form';
import { AppIcon } from '../../../Components/AppIcon';
import { RowCard } from '../../../Components/Card';
import { FieldFrame } from '../../../Components/Form/FieldFrame';
import { ListRow } from '../../../Components/ListRow';

/** A choice of any number of options, [{value, label}]. The field holds their values in the order of options. */
export const CheckboxListField = ({ name, label, hint, options }) => {
  const { field, fieldState } = useController({ name });
  const isChecked = value => field.value.includes(value);
  const toggleValue = toggledValue =>
    field.onChange(
      options
        .map(({ value }) => value)
        .filter(value =>
          value === toggledValue ? !isChecked(value) : isChecked(value),
        ),
    );
  return (
    <FieldFrame label={label} hint={hint} errorCode={fieldState.error?.message}>
      <RowCard role="group" aria-label={label}>
        {options.map(option => (
          <ListRow
            key={option.value}
            role="checkbox"
            aria-checked={isChecked(option.value)}
            title={option.label}
            trailing={
              isChecked(option.value) ? (
                <AppIcon name="checkbox-marked" color="primary" />
              ) : (
                <AppIcon name="checkbox-blank-outline" color="fieldBorder" />
              )
            }
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </RowCard>
    </FieldFrame>
  );
};
