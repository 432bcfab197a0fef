import '../src/Device/polyfills';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { device as phoneDevice } from '../src/Device';
import { createFakePushService } from './fakes/pushService';

// The iOS simulator shares the host's loopback, and `npm run android` forwards this port to it.
const apiUrl = process.env.DEBUG_API_URL || 'http://127.0.0.1:8080';

const device = {
  ...phoneDevice,
  pushService: createFakePushService(phoneDevice.pushService),
};

// The debugger's console scripts alerts through this reference.
globalThis.pushService = device.pushService;

const DebugApp = () => <App device={device} apiUrl={apiUrl} />;

AppRegistry.registerComponent(appName, () => DebugApp);
