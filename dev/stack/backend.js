const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const BINARY_DIRECTORY = path.join(REPOSITORY_ROOT, 'artifacts/bin');
const STARTUP_TIMEOUT_MS = 60_000;
const STARTUP_POLL_INTERVAL_MS = 100;

const getBinaryPath = name => path.join(BINARY_DIRECTORY, name);

/** Builds the production server and the development commands. */
const buildBinaries = () =>
  execFileSync(
    'go',
    [
      '-C',
      'server',
      'build',
      '-o',
      `${BINARY_DIRECTORY}/`,
      './cmd/server',
      './dev/cmd/standin',
      './dev/cmd/localstore',
    ],
    {
      cwd: REPOSITORY_ROOT,
      stdio: 'inherit',
    },
  );

/** Returns the server's development settings. An empty host in the database URL selects PostgreSQL's local socket. */
const buildEnvironment = ({ name, ports, databaseUrl, blobDirectory }) => {
  const standinUrl = `http://127.0.0.1:${ports.standin}`;
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    REDIS_URL: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379',
    REDIS_NAMESPACE: name,
    SECRET_KEY: 'development-secret-key-never-for-production',
    BLOB_URL: `file://${blobDirectory}`,
    LISTEN_ADDRESS: `127.0.0.1:${ports.api}`,
    AGENCY_URL: `${standinUrl}/agency`,
    SMS_GATEWAY_URL: `${standinUrl}/sms`,
    PUSH_GATEWAY_URL: `${standinUrl}/push`,
    SMTP_URL: `smtp+insecure://127.0.0.1:${ports.smtp}`,
    MAIL_FROM: 'Bluebonnet Benefits <no-reply@example.org>',
    BCRYPT_COST: '10',
    CODE_SENDS_PER_IP_HOUR: '100000',
    API_URL: `http://127.0.0.1:${ports.api}`,
    STANDIN_URL: standinUrl,
  };
};

const runBinary = (name, args, environment) =>
  execFileSync(getBinaryPath(name), args, {
    env: environment,
    cwd: REPOSITORY_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const prepareDatabase = environment => {
  runBinary('localstore', ['create'], environment);
  runBinary('server', ['migrate'], environment);
  runBinary(
    'server',
    ['import-offices', 'dev/fixtures/offices.csv'],
    environment,
  );
};

/** Returns the backend's processes, as commands for concurrently. */
const listBackendCommands = (ports, environment) =>
  [
    {
      name: 'standin',
      command: `"${getBinaryPath('standin')}" -http 127.0.0.1:${ports.standin} -smtp 127.0.0.1:${ports.smtp}`,
    },
    { name: 'server', command: `"${getBinaryPath('server')}" serve` },
    { name: 'worker', command: `"${getBinaryPath('server')}" worker` },
  ].map(command => ({ ...command, env: environment }));

const waitForUrl = async url => {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (Date.now() > deadline) {
      throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
    }
    await sleep(STARTUP_POLL_INTERVAL_MS);
  }
};

const waitForBackend = ({ API_URL, STANDIN_URL }) =>
  Promise.all([
    waitForUrl(`${API_URL}/readyz`),
    waitForUrl(`${STANDIN_URL}/dev/messages`),
  ]);

module.exports = {
  REPOSITORY_ROOT,
  buildBinaries,
  buildEnvironment,
  listBackendCommands,
  prepareDatabase,
  runBinary,
  waitForBackend,
};
