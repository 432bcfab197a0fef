import { bytesToHex, utf8ToBytes } from '@noble/ciphers/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeDevice } from '../../../dev/fakes';
import { openAccountStorage } from './accountStorage';

const DRAFT = { employer: 'Peña Roofing' };

let secureStorage;
let storage;

beforeEach(async () => {
  await AsyncStorage.clear();
  ({ secureStorage } = createFakeDevice());
  storage = await openAccountStorage(secureStorage, 'first');
  await storage.setItem('draft', DRAFT);
});

test('reads an item after reopening', async () => {
  const reopened = await openAccountStorage(secureStorage, 'first');

  expect(await reopened.getItem('draft')).toEqual(DRAFT);
});

test('stores no plaintext', async () => {
  const stored = await AsyncStorage.getItem('account.first.draft');

  expect(stored).toMatch(/^[0-9a-f]+$/);
  expect(stored).not.toContain(bytesToHex(utf8ToBytes('Roofing')));
});

test("hides one account's items from another", async () => {
  const second = await openAccountStorage(secureStorage, 'second');

  expect(await second.getItem('draft')).toBeNull();
});

test("cannot decrypt another account's ciphertext", async () => {
  const second = await openAccountStorage(secureStorage, 'second');
  await AsyncStorage.setItem(
    'account.second.draft',
    await AsyncStorage.getItem('account.first.draft'),
  );

  await expect(second.getItem('draft')).rejects.toThrow();
});

test('discards items whose key is lost', async () => {
  await secureStorage.clear();

  const reopened = await openAccountStorage(secureStorage, 'first');

  expect(await reopened.getItem('draft')).toBeNull();
});

test('keeps the items when the keystore fails temporarily', async () => {
  jest
    .spyOn(secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('locked'));
  await expect(openAccountStorage(secureStorage, 'first')).rejects.toThrow(
    'locked',
  );

  const reopened = await openAccountStorage(secureStorage, 'first');

  expect(await reopened.getItem('draft')).toEqual(DRAFT);
});

test('destroy deletes only its own account', async () => {
  const second = await openAccountStorage(secureStorage, 'second');
  await second.setItem('draft', DRAFT);

  await storage.destroy();

  expect(await AsyncStorage.getAllKeys()).toEqual(['account.second.draft']);
  expect(await secureStorage.getItem('storageKey.first')).toBeNull();
});
