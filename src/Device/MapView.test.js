import { fireEvent, render, screen } from '@testing-library/react-native';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const PIN = {
  id: 'east',
  lat: 30.25,
  lng: -97.69,
  label: 'East',
  color: 'blue',
};

const loadMapView = apiKey => {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    GOOGLE_MAPS_API_KEY: apiKey,
  });
  let MapView;
  jest.isolateModules(() => {
    ({ MapView } = require('./MapView'));
  });
  return MapView;
};

const renderMap = props => {
  const MapView = loadMapView('test-key');
  render(<MapView pins={[PIN]} {...props} />);
};

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([undefined, ''])('is null when the key is %j', apiKey => {
  expect(loadMapView(apiKey)).toBeNull();
});

test('uses Google as the provider', () => {
  renderMap();
  expect(screen.root.props.provider).toBe('google');
});

test('calls onLoad when the tiles have loaded', () => {
  const onLoad = jest.fn();
  renderMap({ onLoad });
  fireEvent(screen.root, 'mapLoaded');
  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('reports the id of a pressed pin', () => {
  const onPinPress = jest.fn();
  renderMap({ onPinPress });
  fireEvent.press(screen.root.findByType('Marker'));
  expect(onPinPress).toHaveBeenCalledWith('east');
});
