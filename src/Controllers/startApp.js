import { createStore } from '../Redux/store';
import { restoreLanguage } from './language';
import { connectQueryTriggers } from './queryClient';
import { createSessionController } from './Session/sessionController';

/** Creates the app's state and starts restoring the language and the session. */
export const startApp = ({ device, apiUrl }) => {
  const store = createStore();
  const sessionController = createSessionController({ device, store, apiUrl });
  connectQueryTriggers(device.network);
  restoreLanguage(device.display).finally(sessionController.restoreSession);
  return { store, sessionController };
};
