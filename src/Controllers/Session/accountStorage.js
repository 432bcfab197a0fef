import { gcm } from '@noble/ciphers/aes.js';
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_BYTES = 32;
const ACCOUNTS_PREFIX = 'account.';

const getPrefix = userId => `${ACCOUNTS_PREFIX}${userId}.`;

/**
 * @typedef {object} AccountStorage
 * @property {(name: string) => Promise<any>} getItem Resolves to null for an absent item.
 * @property {(name: string, value: any) => Promise<void>} setItem Stores value as encrypted JSON.
 * @property {(name: string) => Promise<void>} removeItem
 * @property {() => Promise<void>} destroy Deletes every item and the key.
 */

const removeItemsWithPrefix = async prefix => {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(keys.filter(key => key.startsWith(prefix)));
};

export const hasAnyAccountItem = async () =>
  (await AsyncStorage.getAllKeys()).some(key =>
    key.startsWith(ACCOUNTS_PREFIX),
  );

/** Deletes an item of an account that need not be open. */
export const removeAccountItem = (userId, name) =>
  AsyncStorage.removeItem(getPrefix(userId) + name);

/**
 * Opens the storage of one account: AES-256-GCM values in AsyncStorage, with the key in the keystore.
 *
 * @returns {Promise<AccountStorage>}
 */
export const openAccountStorage = async (secureStorage, userId) => {
  const prefix = getPrefix(userId);
  const keyName = `storageKey.${userId}`;
  let keyHex = await secureStorage.getItem(keyName);
  if (!keyHex) {
    // Items without their key can never be decrypted.
    await removeItemsWithPrefix(prefix);
    keyHex = bytesToHex(randomBytes(KEY_BYTES));
    await secureStorage.setItem(keyName, keyHex);
  }
  const cipher = managedNonce(gcm)(hexToBytes(keyHex));

  return {
    getItem: async name => {
      const ciphertext = await AsyncStorage.getItem(prefix + name);
      return ciphertext === null
        ? null
        : JSON.parse(bytesToUtf8(cipher.decrypt(hexToBytes(ciphertext))));
    },
    setItem: (name, value) =>
      AsyncStorage.setItem(
        prefix + name,
        bytesToHex(cipher.encrypt(utf8ToBytes(JSON.stringify(value)))),
      ),
    removeItem: name => removeAccountItem(userId, name),
    destroy: async () => {
      await removeItemsWithPrefix(prefix);
      await secureStorage.removeItem(keyName);
    },
  };
};
