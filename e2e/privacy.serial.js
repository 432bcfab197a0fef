import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { buildAccount, expect, test } from './support/test';

// Runs after the feature tests, on what their requests left behind.

const PRIVATE_VALUE_PATTERNS = {
  password: new RegExp(buildAccount().password),
  email: /@example\.org/,
  phone: /\b1?512\d{7}\b/,
  caseNumber: /(?<![\w.-])5\d{8}(?![\w-])/,
  code: /(?<![\w.:-])\d{6}(?![\w-])/,
  ssnLast4: /ssn|"\d{4}"/,
  dateOfBirth: /\b19\d\d-\d\d-\d\d\b/,
  coordinate: /-9\d\.\d{2}/,
};

// Returns every value under the test's asynq queues, whose only user data would be in task hashes.
const READ_TASKS_SCRIPT = `
  local values = {}
  for _, key in ipairs(redis.call('KEYS', ARGV[1])) do
    table.insert(values, key)
    if redis.call('TYPE', key).ok == 'hash' then table.insert(values, redis.call('HGET', key, 'msg') or '') end
  end
  return values`;

const listPrivateValueKinds = text =>
  Object.keys(PRIVATE_VALUE_PATTERNS).filter(kind =>
    PRIVATE_VALUE_PATTERNS[kind].test(text),
  );

test('the server and worker logs hold no private value', () => {
  const log = fs.readFileSync(process.env.SERVER_LOG_PATH, 'utf8');

  expect(log).toContain('/upgrade/questions');
  expect(listPrivateValueKinds(log)).toEqual([]);
});

test('Redis holds no private value', () => {
  const { REDIS_URL, REDIS_NAMESPACE } = process.env;
  const content = execFileSync(
    'redis-cli',
    ['-u', REDIS_URL, 'EVAL', READ_TASKS_SCRIPT, '0', `*${REDIS_NAMESPACE}*`],
    { encoding: 'utf8' },
  );

  expect(content).toContain(REDIS_NAMESPACE);
  expect(listPrivateValueKinds(content)).toEqual([]);
});

test('error bodies echo no submitted value', async ({ backend, request }) => {
  const { token, password, email, phone } =
    await backend.createLimitedAccount();
  const data = {
    username: 'no one',
    password,
    email,
    phone,
    code: '042917',
    caseNumber: '512345678',
    dateOfBirth: '1947-10-14',
    ssnLast4: '4821',
    role: 'self',
  };

  for (const path of [
    '/auth/register',
    '/auth/login',
    '/cases/link',
    '/upgrade/questions',
    '/upgrade',
    '/reports',
    '/me/phones',
  ]) {
    const response = await request.post(process.env.API_URL + path, {
      data,
      headers: { Authorization: `Bearer ${token}` },
    });
    expect(response.ok()).toBe(false);
    expect(listPrivateValueKinds(await response.text()), path).toEqual([]);
  }
});
