import { logout } from '../../API/auth';
import { selectUnsentItems } from '../../Redux/queueSlice';
import {
  selectToken,
  sessionEnded,
  sessionStarted,
  tokenReceived,
} from '../../Redux/sessionSlice';
import { openAccount } from './account';
import { hasAnyAccountItem } from './accountStorage';
import {
  readActivityRecord,
  removeActivityRecord,
  writeActivityRecord,
} from './activityRecord';
import { hasTimedOut } from './idleTimer';

const SESSION_KEY = 'session';

/**
 * `timeout`: the phone's idle timer fired. `expired`: the server ended the session, or a restart
 * ended an offline one. `refused`: the server rejected the credential of an offline sign-in.
 *
 * @typedef {'signOut' | 'timeout' | 'expired' | 'refused'} EndReason
 */

/** Starts, restores and ends sessions. It owns the signed-in Account. */
export const createSessionLifecycle = ({ secureStorage, store }) => {
  let account = null;
  let lastActivityAt = 0;
  let pendingSignIn = null;

  const getToken = () => selectToken(store.getState());
  const getHasUnsentItems = () =>
    selectUnsentItems(store.getState()).length > 0;

  const saveSession = (token, userId) =>
    secureStorage.setItem(SESSION_KEY, JSON.stringify({ token, userId }));

  /** Persists the time of the last activity, and whether the queue has items. */
  const saveActivity = async (activityAt = lastActivityAt) => {
    if (account) {
      lastActivityAt = activityAt;
      await writeActivityRecord({
        lastActivityAt,
        hasUnsentItems: getHasUnsentItems(),
      });
    }
  };

  const activateAccount = (openedAccount, token, activityAt) => {
    account = openedAccount;
    lastActivityAt = activityAt;
    store.dispatch(sessionStarted({ token, userId: account.userId }));
  };

  /** @param {import('../../API/auth').Session} session */
  const startSession = async ({ token, user }) => {
    const [openedAccount] = await Promise.all([
      openAccount(secureStorage, user.id, user),
      saveSession(token, user.id),
    ]);
    activateAccount(openedAccount, token, Date.now());
  };

  const openCachedAccount = async userId => {
    const openedAccount = await openAccount(secureStorage, userId);
    if (openedAccount.getUser()) {
      return openedAccount;
    }
    await openedAccount.close({ deletesCache: true });
    return null;
  };

  /** Opens the cache without a token, and keeps signInMethod for later. Resolves to false without a cache. */
  const startOfflineSession = async (userId, signInMethod) => {
    const cachedAccount = await openCachedAccount(userId);
    if (cachedAccount) {
      await secureStorage.removeItem(SESSION_KEY);
      pendingSignIn = signInMethod;
      activateAccount(cachedAccount, null, Date.now());
    }
    return cachedAccount !== null;
  };

  /** Gives an offline session the token that the server has issued for it. */
  const attachToken = async ({ token, user }) => {
    pendingSignIn = null;
    store.dispatch(tokenReceived(token));
    account.queryClient.invalidateQueries();
    await saveSession(token, user.id);
  };

  // If the server is unreachable, its own idle timeout ends the session.
  const revokeToken = (token, endReason) =>
    Promise.allSettled([
      token && logout(token, { keepPushToken: endReason !== 'signOut' }),
    ]);

  /**
   * Ends the session on the phone. The caller revokes the token.
   *
   * @param {EndReason} endReason
   */
  const closeSession = async endReason => {
    const closedAccount = account;
    const isSignOut = endReason === 'signOut';
    const hasWaitingItems = !isSignOut && getHasUnsentItems();
    account = null;
    pendingSignIn = null;
    store.dispatch(sessionEnded({ endReason, hasWaitingItems }));
    // Each step runs even if another fails.
    await Promise.allSettled([
      secureStorage.removeItem(SESSION_KEY),
      closedAccount?.close({
        deletesCache: isSignOut || endReason === 'refused',
      }),
      isSignOut && removeActivityRecord(),
    ]);
  };

  const restoreStoredSession = async () => {
    if (!(await hasAnyAccountItem())) {
      // iOS keeps keychain items after an uninstall.
      await secureStorage.clear();
    }
    const [activity, session] = await Promise.all([
      readActivityRecord(),
      secureStorage.getItem(SESSION_KEY).then(JSON.parse),
    ]);
    if (!activity) {
      store.dispatch(sessionEnded({ endReason: null }));
      return;
    }
    const endReason = hasTimedOut(activity.lastActivityAt)
      ? 'timeout'
      : 'expired';
    const cachedAccount =
      session &&
      endReason !== 'timeout' &&
      (await openCachedAccount(session.userId));
    if (cachedAccount) {
      activateAccount(cachedAccount, session.token, activity.lastActivityAt);
      return;
    }
    await secureStorage.removeItem(SESSION_KEY);
    store.dispatch(
      sessionEnded({ endReason, hasWaitingItems: activity.hasUnsentItems }),
    );
    revokeToken(session?.token, endReason);
  };

  // Unreadable storage leads to Welcome, where Help and the office finder still work.
  const restoreSession = () =>
    restoreStoredSession().catch(() => {
      store.dispatch(sessionEnded({ endReason: null }));
    });

  return {
    attachToken,
    closeSession,
    restoreSession,
    revokeToken,
    saveActivity,
    startOfflineSession,
    startSession,
    getAccount: () => account,
    getLastActivityAt: () => lastActivityAt,
    getPendingSignIn: () => pendingSignIn,
    getToken,
  };
};
