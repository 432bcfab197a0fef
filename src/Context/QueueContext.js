import { createContext } from 'react';

/** Holds the signed-in account's submission queue. Read it with useSubmissionQueue. */
export const QueueContext = createContext(null);
