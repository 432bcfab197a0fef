/** A connection that a test changes with setConnected. */
export const createFakeNetwork = (isInitiallyConnected = true) => {
  const listeners = new Set();
  let isConnected = isInitiallyConnected;
  return {
    subscribe: listener => {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected: value => {
      isConnected = value;
      listeners.forEach(listener => listener(isConnected));
    },
  };
};
