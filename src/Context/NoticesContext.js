import { createContext, useContext } from 'react';

export const NoticesContext = createContext(null);

/**
 * @returns {{
 *   readMarkQueue: ReturnType<typeof import('../Controllers/Notices/readMarkQueue').createReadMarkQueue>,
 *   suppressAlertToasts: () => () => void,
 * }} suppressAlertToasts returns the function that allows them again.
 */
export const useNotices = () => useContext(NoticesContext);
