import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const DATES = {
  value: '2027-01-04',
  minimumDate: '2026-01-12',
  maximumDate: '2028-01-12',
};

afterEach(() => {
  jest.restoreAllMocks();
});

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('passes local dates with inclusive limits', () => {
    render(<DatePicker {...DATES} />);
    expect(screen.root.props).toMatchObject({
      value: new Date(2027, 0, 4, 12),
      minimumDate: new Date(2026, 0, 12),
      maximumDate: new Date(2028, 0, 12, 23, 59, 59, 999),
    });
  });

  test('reports the local date of an evening selection', () => {
    const onChange = jest.fn();
    render(<DatePicker {...DATES} onChange={onChange} />);
    fireEvent(screen.root, 'valueChange', {}, new Date(2027, 0, 5, 23));
    expect(onChange).toHaveBeenCalledWith('2027-01-05');
  });
});

describe('the Android dialog', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('keeps its callbacks across renders', () => {
    render(<DatePicker {...DATES} onDismiss={() => {}} />);
    const { onValueChange, onDismiss } = screen.root.props;
    screen.rerender(<DatePicker {...DATES} onDismiss={() => {}} />);
    expect(screen.root.props).toMatchObject({ onValueChange, onDismiss });
  });

  test.each(['onDismiss', 'onError'])('calls onDismiss after %s', event => {
    const onDismiss = jest.fn();
    render(<DatePicker {...DATES} onDismiss={onDismiss} />);
    screen.root.props[event]();
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
