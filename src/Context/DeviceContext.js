import { createContext, useContext } from 'react';

/** Holds the device services that the entry point passed to App. src/Device/index.js lists them. */
export const DeviceContext = createContext(null);

export const useDevice = () => useContext(DeviceContext);
