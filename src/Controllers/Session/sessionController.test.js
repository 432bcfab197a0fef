import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeDevice, createMemoryStore } from '../../../dev/fakes';
import { ApiError } from '../../API/ApiError';
import * as authApi from '../../API/auth';
import {
  selectEndReason,
  selectHasWaitingItems,
  selectToken,
  selectUserId,
} from '../../Redux/sessionSlice';
import { createStore } from '../../Redux/store';
import { writeActivityRecord } from './activityRecord';
import { createSessionController } from './sessionController';
import { OFFLINE_FALLBACK_DELAY_MS } from './signIn';

jest.mock('../../API/auth');

const CREDENTIALS = { username: 'marisol', password: 'Correct#Horse7' };
const NEW_CREDENTIALS = { ...CREDENTIALS, password: 'Another#Horse8' };
const SESSION = {
  token: 'token-1',
  user: { id: 'user-1', username: 'marisol' },
};
const UNREACHABLE = new ApiError();
const REFUSAL = new ApiError(401, { code: 'wrong_credentials' });
const CACHE_KEY = 'account.user-1.cache';

let deviceStore;
let store;
let controller;

const select = selector => selector(store.getState());

const restartApp = async () => {
  store = createStore();
  controller = createSessionController({
    device: createFakeDevice(deviceStore),
    store,
    apiUrl: 'http://127.0.0.1',
  });
  await controller.restoreSession();
};

const signInOffline = (credentials = CREDENTIALS) => {
  authApi.login.mockRejectedValueOnce(UNREACHABLE);
  return controller.signInWithPassword(credentials);
};

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  [authApi.login, authApi.logout].forEach(request => request.mockReset());
  authApi.login.mockResolvedValue(SESSION);
  deviceStore = createMemoryStore();
  await restartApp();
  await controller.signInWithPassword(CREDENTIALS);
  await controller.saveActivity();
  // Lets the verifier and the cache be written.
  await jest.advanceTimersByTimeAsync(1000);
});

describe('a restart', () => {
  test('restores an active session', async () => {
    await restartApp();

    expect(select(selectToken)).toBe(SESSION.token);
  });

  test('after the timeout revokes the session and keeps the push token', async () => {
    jest.setSystemTime(Date.now() + 15 * 60_000);

    await restartApp();

    expect(select(selectEndReason)).toBe('timeout');
    expect(authApi.logout).toHaveBeenCalledWith(SESSION.token, {
      keepPushToken: true,
    });
  });

  test('after the timeout reports waiting items', async () => {
    await writeActivityRecord({ lastActivityAt: 0, hasUnsentItems: true });

    await restartApp();

    expect(select(selectHasWaitingItems)).toBe(true);
  });

  test('after a reinstall clears the keystore', async () => {
    await AsyncStorage.clear();

    await restartApp();

    expect(deviceStore.getItem('keystore')).toBeNull();
  });

  test('ends an offline session, whose password is no longer in memory', async () => {
    await controller.endSession('timeout');
    await signInOffline();

    await restartApp();

    expect(select(selectEndReason)).toBe('expired');
  });
});

describe('after a timeout', () => {
  beforeEach(() => controller.endSession('timeout'));

  test.each([
    ['no connection', () => Promise.reject(UNREACHABLE)],
    [
      'a server failure',
      () => Promise.reject(new ApiError(500, { code: 'internal' })),
    ],
    ['a connection without data', () => new Promise(() => {})],
  ])('%s signs in offline', async (description, login) => {
    authApi.login.mockImplementation(login);

    const signIn = controller.signInWithPassword(CREDENTIALS);
    await jest.advanceTimersByTimeAsync(OFFLINE_FALLBACK_DELAY_MS);
    await signIn;

    expect([select(selectUserId), select(selectToken)]).toEqual([
      'user-1',
      null,
    ]);
  });

  test('a slow server accepts a password that the phone does not know', async () => {
    const delayMs = 2 * OFFLINE_FALLBACK_DELAY_MS;
    authApi.login.mockReturnValue(
      new Promise(resolve => setTimeout(resolve, delayMs, SESSION)),
    );

    const signIn = controller.signInWithPassword(NEW_CREDENTIALS);
    await jest.advanceTimersByTimeAsync(delayMs);
    await signIn;

    expect(select(selectToken)).toBe(SESSION.token);
  });

  test('wrong passwords online count toward the offline lockout', async () => {
    authApi.login.mockRejectedValue(REFUSAL);
    await Promise.allSettled(
      Array.from({ length: 5 }, () =>
        controller.signInWithPassword(NEW_CREDENTIALS),
      ),
    );

    await expect(signInOffline()).rejects.toMatchObject({
      code: 'account_locked',
    });
  });

  test('a mistyped password keeps the cache', async () => {
    authApi.login.mockRejectedValueOnce(REFUSAL);

    await expect(controller.signInWithPassword(NEW_CREDENTIALS)).rejects.toBe(
      REFUSAL,
    );

    expect(await AsyncStorage.getItem(CACHE_KEY)).not.toBeNull();
  });

  test('a stored password that the server refuses deletes the cache', async () => {
    authApi.login.mockRejectedValueOnce(REFUSAL);

    await expect(controller.signInWithPassword(CREDENTIALS)).rejects.toBe(
      REFUSAL,
    );

    expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
  });
});

describe('an offline session', () => {
  beforeEach(async () => {
    await controller.endSession('timeout');
    await signInOffline();
  });

  test('gets its token when the server accepts', async () => {
    await controller.completeOfflineSignIn();

    expect(select(selectToken)).toBe(SESSION.token);
  });

  test('continues while the server is unreachable', async () => {
    authApi.login.mockRejectedValueOnce(UNREACHABLE);

    await controller.completeOfflineSignIn();

    expect(select(selectUserId)).toBe('user-1');
  });

  test.each([
    ['refuses the password', () => Promise.reject(REFUSAL)],
    [
      'answers for another account',
      async () => ({ ...SESSION, user: { id: 'user-2' } }),
    ],
  ])(
    'loses its verifier and cache when the server %s',
    async (description, login) => {
      authApi.login.mockImplementationOnce(login);

      await controller.completeOfflineSignIn();

      expect(select(selectEndReason)).toBe('refused');
      expect(deviceStore.getItem('keystore')).not.toContain('verifier.');
      expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
    },
  );

  test('ignores a token that arrives after the timeout', async () => {
    const completion = controller.completeOfflineSignIn();

    await Promise.all([controller.endSession('timeout'), completion]);

    expect(select(selectToken)).toBeNull();
  });
});

test('a password change replaces the verifier', async () => {
  await controller.changePassword({
    currentPassword: CREDENTIALS.password,
    newPassword: NEW_CREDENTIALS.password,
  });
  await controller.endSession('timeout');

  await expect(signInOffline()).rejects.toMatchObject({
    code: 'offline_sign_in_failed',
  });
  await signInOffline(NEW_CREDENTIALS);
  expect(select(selectUserId)).toBe('user-1');
});

test('sign-out deletes the cache and keeps the other items', async () => {
  await controller.getAccount().storage.setItem('queue', ['item']);

  await controller.endSession('signOut');

  expect(await AsyncStorage.getAllKeys()).toEqual(['account.user-1.queue']);
});

test('device unlock without a screen lock is refused, and its credential is revoked', async () => {
  authApi.createDeviceCredential.mockResolvedValue({
    id: 'credential-1',
    secret: 'secret',
  });
  deviceStore.setItem('fake.screenLock', 'none');

  await expect(controller.setDeviceUnlock(true)).rejects.toMatchObject({
    code: 'screen_lock_required',
  });

  expect(await controller.getDeviceEnrollment()).toBeNull();
  expect(authApi.deleteDeviceCredential).toHaveBeenCalledWith(
    SESSION.token,
    'credential-1',
  );
});
