import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

/**
 * The platform's calendar. On Android it is a dialog, open while it is mounted, which calls onChange
 * or onDismiss once. On iOS it is an inline view, which calls onChange on each change.
 *
 * @param {object} props Dates are YYYY-MM-DD, and both limits are inclusive.
 * @param {string} [props.language] iOS only; Android uses the phone's language.
 * @param {(date: string) => void} props.onChange
 */
export const DatePicker = ({
  value,
  minimumDate,
  maximumDate,
  language,
  onChange,
  onDismiss,
}) => {
  const pickerProps = {
    mode: 'date',
    value: moment(value).hour(12).toDate(),
    minimumDate: moment(minimumDate).toDate(),
    maximumDate: moment(maximumDate).endOf('day').toDate(),
    onValueChange: (_event, date) =>
      onChange(moment(date).format('YYYY-MM-DD')),
    onDismiss,
  };
  // The library reopens the dialog, and resets its selection, whenever a callback's identity changes.
  const [dialogProps] = useState(pickerProps);
  return Platform.OS === 'android' ? (
    <DateTimePicker {...dialogProps} onError={dialogProps.onDismiss} />
  ) : (
    <DateTimePicker
      {...pickerProps}
      display="inline"
      locale={language}
      style={styles.inline}
    />
  );
};

const styles = StyleSheet.create({ inline: { alignSelf: 'center' } });
