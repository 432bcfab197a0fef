import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';

test('remounts its children after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  const Child = () => {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <AppText>Recovered</AppText>;
  };
  renderWithProviders(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await userEvent.press(
    screen.getByRole('button', { name: 'Back to the start' }),
  );

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
