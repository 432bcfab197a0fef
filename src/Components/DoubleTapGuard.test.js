import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import { AppButton } from './AppButton';
import { DoubleTapGuard } from './DoubleTapGuard';

jest.useFakeTimers();

test.each([
  [200, 0],
  [400, 1],
])('a tap %i ms after mounting presses %i times', (delayMs, expectedCount) => {
  const onPress = jest.fn();
  renderWithProviders(
    <DoubleTapGuard>
      <AppButton title="Submit" onPress={onPress} />
    </DoubleTapGuard>,
  );

  act(() => jest.advanceTimersByTime(delayMs));
  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
