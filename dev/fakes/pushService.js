import { createSocketPushService } from '../../src/Controllers/Notices/socketPushService';
import { createId } from '../../src/Utils/ids';

/** Stands in for a vendor's adapter: it adds a device token and scripted alerts to socketService. */
export const createFakePushService = (
  socketService = createSocketPushService(),
) => {
  const deviceToken = { token: `fake-${createId()}`, platform: 'fake' };
  const listeners = new Set();
  let timers = [];

  return {
    deviceToken,
    register: async session => {
      await socketService.register(session);
      return deviceToken;
    },
    onMessage: listener => {
      const unsubscribe = socketService.onMessage(listener);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    unregister: () => {
      timers.forEach(timer => clearTimeout(timer));
      timers = [];
      socketService.unregister();
    },
    /** @param {{id: string, delayMs?: number}[]} script Each alert is emitted delayMs after this call. */
    emitAlerts: script =>
      script.forEach(({ id, delayMs = 0 }) => {
        const emitAlert = () =>
          listeners.forEach(listener => listener({ type: 'alert', id }));
        timers.push(setTimeout(emitAlert, delayMs));
      }),
  };
};
