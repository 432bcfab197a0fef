import { openEventSocket } from './eventSocket';

/** @typedef {import('./eventSocket').LiveEvent} LiveEvent */

/**
 * @typedef {object} PushService
 * @property {(session: {url: string, token: string}) => Promise<{token: string, platform: string} | null>} register
 * Starts receiving for a session. Resolves to the device token, or to null if the service has none.
 * @property {(listener: (event: LiveEvent) => void) => () => void} onMessage Returns the unsubscribe function.
 * @property {() => void} unregister Stops receiving.
 */

/**
 * Receives over the server's WebSocket while the app is open. It has no device token.
 *
 * @returns {PushService}
 */
export const createSocketPushService = () => {
  const listeners = new Set();
  let closeSocket = null;

  const unregister = () => {
    closeSocket?.();
    closeSocket = null;
  };

  return {
    register: async ({ url, token }) => {
      unregister();
      closeSocket = openEventSocket({
        url,
        token,
        onEvent: event => listeners.forEach(listener => listener(event)),
      });
      return null;
    },
    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    unregister,
  };
};
