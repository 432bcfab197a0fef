import { createStore } from '../Redux/store';
import { restoreLanguage } from './language';
import { connectQueryTriggers } from './queryClient';
import { createSessionController } from './Session/sessionController';

/** Creates the app's state, hides the app in the app switcher, and starts restoring the language and the session. */
export const startApp = ({ device, apiUrl }) => {
  const store = createStore();
  const sessionController = createSessionController({ device, store, apiUrl });
  connectQueryTriggers(device.network);
  Promise.allSettled([
    device.privacyScreen.enable(),
    // A process that ended with a letter open left its file behind.
    device.files.deleteAllTemporaryFiles(),
    restoreLanguage(device.display),
  ]).then(sessionController.restoreSession);
  return { store, sessionController };
};
