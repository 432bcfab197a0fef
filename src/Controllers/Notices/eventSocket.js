import { focusManager, onlineManager } from '@tanstack/react-query';
import { getReconnectDelayMs } from './reconnectDelay';

const READY_TIMEOUT_MS = 15_000;
const CLOSE_CODE_NO_SESSION = 4401;
const CLOSE_CODE_REPLACED = 4409;

/** @typedef {import('../../API/schema').components['schemas']['LiveEvent']} LiveEvent */

/**
 * Keeps the server's event socket open while the app is in the foreground and connected.
 *
 * @param {{url: string, token: string, onEvent: (event: LiveEvent) => void}} options
 * @returns {() => void} Closes the socket permanently.
 */
export const openEventSocket = ({ url, token, onEvent }) => {
  let socket = null;
  let timer = null;
  let failureCount = 0;

  const disconnect = () => {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  };

  const scheduleReconnect = () => {
    disconnect();
    timer = setTimeout(connect, getReconnectDelayMs(failureCount++));
  };

  const handleMessage = ({ data }) => {
    const event = JSON.parse(data);
    if (event.type === 'ready') {
      clearTimeout(timer);
      failureCount = 0;
    }
    onEvent(event);
  };

  const handleClose = ({ code }) => {
    if (code === CLOSE_CODE_NO_SESSION) {
      close();
      // The refetch receives a 401, which ends the session in the app.
      onEvent({ type: 'refresh' });
    } else if (code === CLOSE_CODE_REPLACED) {
      disconnect();
    } else {
      scheduleReconnect();
    }
  };

  const connect = () => {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    timer = setTimeout(scheduleReconnect, READY_TIMEOUT_MS);
  };

  // A socket that outlived a suspension or a network change may be half-open, so it is always replaced.
  const restart = () => {
    disconnect();
    failureCount = 0;
    if (focusManager.isFocused() && onlineManager.isOnline()) {
      connect();
    }
  };

  const subscriptions = [
    focusManager.subscribe(restart),
    onlineManager.subscribe(restart),
  ];
  const close = () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    disconnect();
  };

  restart();
  return close;
};
