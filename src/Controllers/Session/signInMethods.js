import { login, loginWithDevice } from '../../API/auth';
import { isValidOffline } from './offlineAccess';

// Hashing shares the JavaScript thread with rendering, so it waits for Home's first frames.
const HASH_DELAY_MS = 500;

/**
 * One sign-in attempt. It holds the password or secret, so it stays in memory only.
 *
 * @typedef {object} SignInMethod
 * @property {string} username
 * @property {() => Promise<import('../../API/auth').Session>} requestSession
 * @property {() => Promise<string | null>} authorizeOffline Resolves to the id of the user whose cache may be opened.
 * @property {() => Promise<string | null>} findStoredUserId Resolves to the id of the user for whom the phone stores this credential.
 * @property {(user: object) => Promise<void>} recordAcceptance Extends offline access after the server has accepted.
 */

/** @returns {SignInMethod} */
export const createPasswordMethod = (verifiers, credentials) => {
  // The result is shared, so that one attempt counts once toward the lockout.
  let verification = null;
  const verifyOnce = () =>
    (verification ??= verifiers.verifyPassword(credentials));
  return {
    username: credentials.username,
    requestSession: () => login(credentials),
    authorizeOffline: verifyOnce,
    findStoredUserId: verifyOnce,
    recordAcceptance: user =>
      verifiers.saveVerifier({
        ...credentials,
        userId: user.id,
        delayMs: HASH_DELAY_MS,
      }),
  };
};

/** @returns {SignInMethod} */
export const createDeviceMethod = (deviceUnlock, { enrollment, secret }) => ({
  username: enrollment.username,
  requestSession: () =>
    loginWithDevice({ id: enrollment.credentialId, secret }),
  authorizeOffline: async () =>
    isValidOffline(enrollment.acceptedAt) ? enrollment.userId : null,
  findStoredUserId: async () => enrollment.userId,
  recordAcceptance: () => deviceUnlock.renewEnrollment(enrollment),
});
