import './src/Device/polyfills';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { device } from './src/Device';

const ProductionApp = () => (
  <App device={device} apiUrl={process.env.API_URL} />
);

AppRegistry.registerComponent(appName, () => ProductionApp);
