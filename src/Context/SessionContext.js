import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/** @returns {ReturnType<typeof import('../Controllers/Session/sessionController').createSessionController>} */
export const useSessionController = () => useContext(SessionContext);
