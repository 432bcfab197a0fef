import { logout } from '../../API/auth';
import { configureClient } from '../../API/client';
import {
  selectToken,
  sessionEnded,
  sessionStarted,
} from '../../Redux/sessionSlice';
import { openAccount, USER_QUERY_KEY } from './account';

const SESSION_KEY = 'session';

/** Starts, restores and ends sessions. It owns the signed-in Account. */
export const createSessionController = ({ device, store, apiUrl }) => {
  const { secureStorage } = device;
  let account = null;

  const getToken = () => selectToken(store.getState());

  const startSession = async ({ token, user }) => {
    account = await openAccount(secureStorage, user.id);
    account.saveUser(user);
    await secureStorage.setItem(
      SESSION_KEY,
      JSON.stringify({ token, userId: user.id }),
    );
    store.dispatch(sessionStarted({ token, userId: user.id }));
  };

  const restoreSession = async () => {
    const session = JSON.parse(await secureStorage.getItem(SESSION_KEY));
    account = session && (await openAccount(secureStorage, session.userId));
    if (account?.queryClient.getQueryData(USER_QUERY_KEY)) {
      store.dispatch(sessionStarted(session));
    } else {
      await endSession(null);
    }
  };

  /** @param {'signOut' | 'timeout' | null} endReason */
  const endSession = async endReason => {
    const [endedAccount, token] = [account, getToken()];
    account = null;
    store.dispatch(sessionEnded({ endReason }));
    await secureStorage.removeItem(SESSION_KEY);
    await endedAccount?.close({ deletesCache: endReason === 'signOut' });
    if (token) {
      // If the server is unreachable, its own idle timeout ends the session.
      await Promise.allSettled([logout(token)]);
    }
  };

  configureClient({
    apiUrl,
    getToken,
    onSessionExpired: () => endSession('timeout'),
  });

  return {
    startSession,
    restoreSession,
    endSession,
    getAccount: () => account,
  };
};
