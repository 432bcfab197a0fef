import {
  clearService,
  deleteItem,
  getItem,
  getSupportedSecurityLevels,
  isAuthenticationCanceledError,
  isIntegrityViolationError,
  isKeyInvalidatedError,
  setItem,
} from 'react-native-sensitive-info';
import { createDeviceError } from '../Utils/deviceErrors';

// The library's default access control prompts for biometrics on every read.
const UNGATED_OPTIONS = {
  service: 'org.bluebonnetbenefits.app',
  accessControl: 'none',
};
const GATED_OPTIONS = { service: 'org.bluebonnetbenefits.app.gated' };

const throwStorageError = cause => {
  throw createDeviceError('secure_storage_failed', cause);
};

const throwGateError = cause => {
  throw createDeviceError(
    isAuthenticationCanceledError(cause) ? 'unlock_canceled' : 'unlock_failed',
    cause,
  );
};

// An item whose key was invalidated, by a new fingerprint for example, can never be read again.
// Android reports some of these cases by message alone.
const isItemLost = error =>
  isKeyInvalidatedError(error) ||
  isIntegrityViolationError(error) ||
  error.message.includes('Item must be recreated');

const readValue = async (key, options) => {
  try {
    return (await getItem(key, options))?.value ?? null;
  } catch (error) {
    if (isItemLost(error)) {
      return null;
    }
    throw error;
  }
};

const setGatedItem = async (key, value, authenticationPrompt) => {
  const { biometry } = await getSupportedSecurityLevels();
  const { metadata } = await setItem(key, value, {
    ...GATED_OPTIONS,
    accessControl: biometry ? 'biometryCurrentSet' : 'devicePasscode',
    authenticationPrompt,
  }).catch(throwGateError);
  // Without a screen lock, the library stores the item ungated and reports no error.
  if (metadata.accessControl === 'none') {
    await deleteItem(key, GATED_OPTIONS);
    throw createDeviceError('screen_lock_required');
  }
};

/**
 * Strings in the Keychain or the Android Keystore. A read resolves to null for an absent item.
 * Ungated operations reject with the code `secure_storage_failed`. Gated items need biometrics or the
 * passcode, take a prompt {title, cancel}, and reject with `unlock_canceled`, `unlock_failed` or `screen_lock_required`.
 */
export const secureStorage = {
  getItem: key => readValue(key, UNGATED_OPTIONS).catch(throwStorageError),
  setItem: (key, value) =>
    setItem(key, value, UNGATED_OPTIONS).catch(throwStorageError),
  removeItem: key => deleteItem(key, UNGATED_OPTIONS).catch(throwStorageError),
  clear: () =>
    Promise.all([
      clearService(UNGATED_OPTIONS),
      clearService(GATED_OPTIONS),
    ]).catch(throwStorageError),
  hasScreenLock: async () =>
    (await getSupportedSecurityLevels()).deviceCredential,
  getGatedItem: (key, authenticationPrompt) =>
    readValue(key, { ...GATED_OPTIONS, authenticationPrompt }).catch(
      throwGateError,
    ),
  setGatedItem,
  removeGatedItem: key =>
    deleteItem(key, GATED_OPTIONS).catch(throwStorageError),
};
