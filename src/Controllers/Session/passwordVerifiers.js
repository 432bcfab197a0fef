import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { MINUTE_MS } from '../../Utils/durations';
import { createSerialRunner } from '../../Utils/serialRunner';
import { isValidOffline, normalizeUsername } from './offlineAccess';
import { SessionError } from './SessionError';

// Hermes has no JIT, so the count is far below a server's. The keystore is the verifier's main protection.
const ITERATION_COUNT = 5000;
const SALT_BYTES = 16;
const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MS = 15 * MINUTE_MS;

const getKeyName = username =>
  `verifier.${bytesToHex(sha256(utf8ToBytes(normalizeUsername(username))))}`;

const hashPassword = async (password, { salt, iterationCount }) =>
  bytesToHex(
    await pbkdf2Async(sha256, password.normalize('NFC'), salt, {
      c: iterationCount,
    }),
  );

const createLockoutError = lockedUntil =>
  new SessionError('account_locked', { lockedUntil });

/** Salted password hashes in the keystore, one per user name, for offline sign-in. */
export const createPasswordVerifiers = secureStorage => {
  const writeVerifier = (username, verifier) =>
    secureStorage.setItem(getKeyName(username), JSON.stringify(verifier));

  const saveVerifier = async ({ username, password, userId, delayMs }) => {
    if (delayMs) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    const parameters = {
      salt: bytesToHex(randomBytes(SALT_BYTES)),
      iterationCount: ITERATION_COUNT,
    };
    await writeVerifier(username, {
      ...parameters,
      hash: await hashPassword(password, parameters),
      userId,
      acceptedAt: Date.now(),
      failureCount: 0,
      lockedUntil: 0,
    });
  };

  const verifyPassword = async ({ username, password }) => {
    const verifier = JSON.parse(
      await secureStorage.getItem(getKeyName(username)),
    );
    if (!verifier || !isValidOffline(verifier.acceptedAt)) {
      return null;
    }
    if (Date.now() < verifier.lockedUntil) {
      throw createLockoutError(verifier.lockedUntil);
    }
    if ((await hashPassword(password, verifier)) === verifier.hash) {
      await writeVerifier(username, { ...verifier, failureCount: 0 });
      return verifier.userId;
    }
    const failureCount = verifier.failureCount + 1;
    if (failureCount < MAX_FAILURE_COUNT) {
      await writeVerifier(username, { ...verifier, failureCount });
      return null;
    }
    const lockedUntil = Date.now() + LOCKOUT_MS;
    await writeVerifier(username, {
      ...verifier,
      failureCount: 0,
      lockedUntil,
    });
    throw createLockoutError(lockedUntil);
  };

  // Operations run in call order, so that a sign-out also removes a verifier that is still being hashed.
  const runSerially = createSerialRunner();
  const serializeCalls = operation => argument =>
    runSerially(() => operation(argument));

  return {
    saveVerifier: serializeCalls(saveVerifier),
    /** Resolves to the user id for a match, and otherwise to null. Rejects with `account_locked` during a lockout. */
    verifyPassword: serializeCalls(verifyPassword),
    removeVerifier: serializeCalls(username =>
      secureStorage.removeItem(getKeyName(username)),
    ),
  };
};
