import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/**
 * Returns the signed-in account, or null when signed out.
 *
 * @returns {import('../Controllers/Session/account').Account | null}
 */
export const useAccount = () => useContext(AccountContext);
