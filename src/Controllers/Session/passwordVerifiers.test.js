import { createFakeDevice, createMemoryStore } from '../../../dev/fakes';
import { MINUTE_MS } from '../../Utils/durations';
import { createPasswordVerifiers } from './passwordVerifiers';

const CREDENTIALS = { username: 'Marisol', password: `${'é'.repeat(62)}1!` };
const WRONG_CREDENTIALS = { ...CREDENTIALS, password: `${'é'.repeat(62)}1?` };

let store;
let verifiers;

const moveClock = durationMs => jest.setSystemTime(Date.now() + durationMs);

const failVerification = attemptCount =>
  Promise.allSettled(
    Array.from({ length: attemptCount }, () =>
      verifiers.verifyPassword(WRONG_CREDENTIALS),
    ),
  );

beforeEach(async () => {
  jest.useFakeTimers();
  store = createMemoryStore();
  verifiers = createPasswordVerifiers(createFakeDevice(store).secureStorage);
  await verifiers.saveVerifier({ ...CREDENTIALS, userId: 'user-1' });
});

test.each([
  ['the same credentials', CREDENTIALS],
  ['another case of the user name', { ...CREDENTIALS, username: ' mARISOL ' }],
  [
    'a decomposed password',
    { ...CREDENTIALS, password: CREDENTIALS.password.normalize('NFD') },
  ],
])('accepts %s', async (description, credentials) => {
  expect(await verifiers.verifyPassword(credentials)).toBe('user-1');
});

test.each([
  ['another last character', WRONG_CREDENTIALS],
  ['an unknown user name', { ...CREDENTIALS, username: 'ernesto' }],
])('rejects %s', async (description, credentials) => {
  expect(await verifiers.verifyPassword(credentials)).toBeNull();
});

test('stores neither the user name nor the password', () => {
  expect(store.getItem('keystore')).not.toMatch(/marisol|é/i);
});

test('expires after 30 days', async () => {
  moveClock(30 * 24 * 60 * MINUTE_MS);

  expect(await verifiers.verifyPassword(CREDENTIALS)).toBeNull();
});

test('locks for 15 minutes after 5 concurrent failures', async () => {
  await failVerification(5);

  await expect(verifiers.verifyPassword(CREDENTIALS)).rejects.toMatchObject({
    code: 'account_locked',
    lockedUntil: Date.now() + 15 * MINUTE_MS,
  });
});

test('attempts during a lockout do not extend it', async () => {
  await failVerification(5);
  moveClock(14 * MINUTE_MS);
  await failVerification(5);
  moveClock(MINUTE_MS);

  expect(await verifiers.verifyPassword(CREDENTIALS)).toBe('user-1');
});

test('removes a verifier that is still being hashed', async () => {
  verifiers.saveVerifier({ ...CREDENTIALS, userId: 'user-1' });

  await verifiers.removeVerifier(CREDENTIALS.username);

  expect(await verifiers.verifyPassword(CREDENTIALS)).toBeNull();
});
