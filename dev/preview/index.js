import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { createFakeDevice } from '../fakes';
import { createFakeNetwork } from '../fakes/network';
import { browserCaptureServices } from './capture';
import { browserDocumentServices } from './documents';

const network = createFakeNetwork(navigator.onLine);
window.addEventListener('online', () => network.setConnected(true));
window.addEventListener('offline', () => network.setConnected(false));

const fakeDevice = createFakeDevice(localStorage);
const device = {
  ...fakeDevice,
  ...browserCaptureServices,
  ...browserDocumentServices,
  files: { ...browserCaptureServices.files, ...browserDocumentServices.files },
  display: { ...fakeDevice.display, getLocale: () => navigator.language },
  network,
};

// End-to-end tests drive the stand-ins through this reference.
window.device = device;

const PreviewApp = () => (
  <App device={device} apiUrl={`${location.origin}/api`} />
);

AppRegistry.registerComponent('Preview', () => PreviewApp);
AppRegistry.runApplication('Preview', {
  rootTag: document.getElementById('root'),
});
