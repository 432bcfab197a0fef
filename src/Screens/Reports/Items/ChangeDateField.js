import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppButton } from '../../../Components/AppButton';
import { DateField } from '../../../Components/Form/TypedFields';
import { IconButton } from '../../../Components/IconButton';
import { Sheet } from '../../../Components/Sheet';
import { useDevice } from '../../../Context/DeviceContext';
import { getToday, parseTypedDate } from '../../../Utils/dates';
import { formatTypedDate } from '../formValues';
import { getChangeDateRange } from '../reportSchemas';

const Calendar = ({ title, typedDate, onSelect, onClose }) => {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useDevice();
  const range = getChangeDateRange();
  const [date, setDate] = useState(() => {
    const parsedDate = parseTypedDate(typedDate);
    const isInRange =
      parsedDate >= range.minimumDate && parsedDate <= range.maximumDate;
    return isInRange ? parsedDate : getToday();
  });
  // Android's picker is a dialog with its own buttons.
  if (Platform.OS === 'android') {
    return (
      <DatePicker
        {...range}
        value={date}
        onChange={onSelect}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <DatePicker
        {...range}
        value={date}
        language={i18n.language}
        onChange={setDate}
      />
      <AppButton title={t('common.done')} onPress={() => onSelect(date)} />
    </Sheet>
  );
};

/** A DateField with a button that opens the platform's calendar on the dates that a change may have. */
export const ChangeDateField = ({ name, label, ...props }) => {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const [isOpen, setIsOpen] = useState(false);
  const selectDate = date => {
    setIsOpen(false);
    setValue(name, formatTypedDate(date), { shouldValidate: true });
  };
  return (
    <>
      <DateField
        name={name}
        label={label}
        trailing={
          <IconButton
            icon="calendar-blank-outline"
            label={t('report.openCalendar')}
            color="secondaryText"
            size={24}
            onPress={() => setIsOpen(true)}
          />
        }
        {...props}
      />
      {isOpen && (
        <Calendar
          title={label}
          typedDate={getValues(name)}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
