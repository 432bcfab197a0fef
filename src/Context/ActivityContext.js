import { createContext, useContext } from 'react';

export const ActivityContext = createContext(() => {});

/** Returns the function that restarts the idle timer. Inputs call it, because typing produces no touch event. */
export const useRecordActivity = () => useContext(ActivityContext);
