import { getHybridObjectConstructor } from 'react-native-nitro-modules';
import { secureStorage } from './secureStorage';

// Only the native module is replaced, so the library's own option and error handling runs.
jest.mock('react-native-nitro-modules', () => {
  const nativeModule = {
    getItem: jest.fn(),
    setItem: jest.fn(),
    deleteItem: jest.fn(),
    getSupportedSecurityLevels: jest.fn(),
  };
  return {
    getHybridObjectConstructor: () => jest.fn(() => nativeModule),
  };
});

const PROMPT = { title: 'Unlock', cancel: 'Cancel' };
const NativeKeystore = getHybridObjectConstructor();
const keystore = new NativeKeystore();

beforeEach(() => {
  Object.values(keystore).forEach(method => method.mockReset());
  keystore.getSupportedSecurityLevels.mockResolvedValue({ biometry: true });
  keystore.setItem.mockImplementation(async ({ accessControl }) => ({
    metadata: { accessControl },
  }));
});

test('writes an ungated item without a prompt', async () => {
  await secureStorage.setItem('session', 'value');

  expect(keystore.setItem).toHaveBeenCalledWith(
    expect.objectContaining({ accessControl: 'none' }),
  );
});

test.each([
  '[E_NOT_FOUND] No secret',
  '[E_KEY_INVALIDATED] Key invalidated',
  '[E_INTEGRITY_VIOLATION] Tag mismatch',
  'Decryption key invalidated. Item must be recreated.',
])('reads null after "%s"', async message => {
  keystore.getItem.mockRejectedValue(new Error(message));

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('reports any other read failure', async () => {
  keystore.getItem.mockRejectedValue(new Error('Keystore is locked'));

  await expect(secureStorage.getItem('session')).rejects.toMatchObject({
    code: 'secure_storage_failed',
  });
});

test.each([
  ['[E_AUTH_CANCELED] Canceled', 'unlock_canceled'],
  ['Too many attempts', 'unlock_failed'],
])('maps the prompt error "%s" to %s', async (message, code) => {
  keystore.getItem.mockRejectedValue(new Error(message));

  await expect(
    secureStorage.getGatedItem('secret', PROMPT),
  ).rejects.toMatchObject({ code });
});

test.each([
  [true, 'biometryCurrentSet'],
  [false, 'devicePasscode'],
])('with biometry %s, gates an item by %s', async (biometry, accessControl) => {
  keystore.getSupportedSecurityLevels.mockResolvedValue({ biometry });

  await secureStorage.setGatedItem('secret', 'value', PROMPT);

  expect(keystore.setItem).toHaveBeenCalledWith(
    expect.objectContaining({ accessControl }),
  );
});

test('deletes and refuses an item that the keystore did not gate', async () => {
  keystore.setItem.mockResolvedValue({ metadata: { accessControl: 'none' } });

  await expect(
    secureStorage.setGatedItem('secret', 'value', PROMPT),
  ).rejects.toMatchObject({ code: 'screen_lock_required' });

  expect(keystore.deleteItem).toHaveBeenCalledWith(
    expect.objectContaining({ key: 'secret' }),
  );
});
