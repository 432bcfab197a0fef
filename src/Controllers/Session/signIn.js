import { deleteAccountCache } from './account';
import { SessionError } from './SessionError';

// A connection without data leaves a request pending until the client's much longer timeout.
export const OFFLINE_FALLBACK_DELAY_MS = 4000;

const isServerUnavailable = error => error.isUnreachable || error.status >= 500;
const isRefusal = error => error.code === 'wrong_credentials';

/** Resolves to whether the server responds to request within OFFLINE_FALLBACK_DELAY_MS. */
const waitForResponse = request =>
  new Promise(resolve => {
    const timerId = setTimeout(() => resolve(false), OFFLINE_FALLBACK_DELAY_MS);
    request
      .then(
        () => true,
        error => !isServerUnavailable(error),
      )
      .then(hasResponse => {
        clearTimeout(timerId);
        resolve(hasResponse);
      });
  });

/** Signs in with a SignInMethod: online when the server answers, and otherwise against the keystore. */
export const createSignIn = ({ lifecycle, removeCredentials }) => {
  /** A stored credential that the server refuses has been changed or revoked, so it loses its offline access. */
  const revokeOfflineAccess = async method => {
    const userId = await method.findStoredUserId();
    if (userId) {
      await Promise.all([
        removeCredentials(method.username),
        deleteAccountCache(userId),
      ]);
    }
  };

  // It is not awaited: hashing must not delay Home, and a failure costs only offline sign-in.
  const recordAcceptance = (method, user) => {
    Promise.allSettled([method.recordAcceptance(user)]);
  };

  const signInOffline = async method => {
    const userId = await method.authorizeOffline();
    if (!userId || !(await lifecycle.startOfflineSession(userId, method))) {
      throw new SessionError('offline_sign_in_failed');
    }
  };

  const startAcceptedSession = async (method, session) => {
    await lifecycle.startSession(session);
    recordAcceptance(method, session.user);
  };

  const signIn = async method => {
    const request = method.requestSession();
    let offlineError = null;
    if (!(await waitForResponse(request))) {
      try {
        await signInOffline(method);
        return;
      } catch (error) {
        // A slow server may still accept a password that this phone does not know.
        offlineError = error;
      }
    }
    const session = await request.catch(async error => {
      if (isRefusal(error)) {
        await Promise.allSettled([revokeOfflineAccess(method)]);
      }
      throw error.isUnreachable ? (offlineError ?? error) : error;
    });
    await startAcceptedSession(method, session);
  };

  /** Asks the server to accept an offline sign-in. Any failure but a refusal leaves it pending. */
  const completeOfflineSignIn = async () => {
    const method = lifecycle.getPendingSignIn();
    if (!method) {
      return;
    }
    const [{ value: session, reason: error }] = await Promise.allSettled([
      method.requestSession(),
    ]);
    if (error && !isRefusal(error)) {
      return;
    }
    if (lifecycle.getPendingSignIn() !== method) {
      await lifecycle.revokeToken(session?.token, 'expired');
      return;
    }
    // Another id means that the account was deleted and its user name registered again.
    if (session?.user.id === lifecycle.getAccount().userId) {
      recordAcceptance(method, session.user);
      await lifecycle.attachToken(session);
    } else {
      await Promise.all([
        lifecycle.closeSession('refused'),
        removeCredentials(method.username),
      ]);
    }
  };

  return { signIn, startAcceptedSession, completeOfflineSignIn };
};
