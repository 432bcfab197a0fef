import './testing/nativeLibraryMocks';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { client } from '../src/API/client';

jest.useFakeTimers();

process.env.API_URL = 'https://api.invalid';
process.env.DEBUG_API_URL = '';

/** Runs an entry point and returns the component that it registers under the app's name. */
const loadRootComponent = entryPath => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require(entryPath);
  const [, getComponent] = registerComponent.mock.calls.findLast(
    ([name]) => name === appName,
  );
  return getComponent();
};

const findWelcomeHeading = () =>
  screen.findByRole('heading', { name: 'Bluebonnet Benefits' });

describe.each([
  ['index.js', loadRootComponent('../index'), 'https://api.invalid'],
  ['dev/index.js', loadRootComponent('./index'), 'http://127.0.0.1:8080'],
])('%s', (_, RootComponent, expectedApiUrl) => {
  test('opens on Welcome', async () => {
    render(<RootComponent />);

    expect(await findWelcomeHeading()).toBeOnTheScreen();
  });

  test(`sends requests to ${expectedApiUrl}`, async () => {
    render(<RootComponent />);
    await findWelcomeHeading();

    expect(client.defaults.baseURL).toBe(expectedApiUrl);
  });
});
