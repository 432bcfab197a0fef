const path = require('node:path');
const { concurrently } = require('concurrently');
const { ACCOUNTS, PASSWORD } = require('../fixtures/households');
const {
  REPOSITORY_ROOT,
  buildBinaries,
  buildEnvironment,
  listBackendCommands,
  prepareDatabase,
  waitForBackend,
} = require('./backend');
const { seedFixtures } = require('./seed');

const PORTS = {
  api: 8080,
  metro: 8081,
  standin: 8090,
  smtp: 8025,
  preview: 5173,
};

const environment = buildEnvironment({
  name: 'bluebonnet_dev',
  ports: PORTS,
  databaseUrl: process.env.DATABASE_URL ?? 'postgres:///bluebonnet_dev',
  blobDirectory: path.join(REPOSITORY_ROOT, 'artifacts/blobs'),
});

try {
  buildBinaries();
  prepareDatabase(environment);
} catch (error) {
  // A command that ran has printed its own error.
  if (error.code === 'ENOENT') {
    console.error(
      `${error.path} is not on PATH; see the prerequisites in README.md`,
    );
  }
  process.exit(1);
}

const { result } = concurrently(
  [
    ...listBackendCommands(PORTS, environment),
    {
      name: 'metro',
      command: `react-native start --host 127.0.0.1 --port ${PORTS.metro} --no-interactive`,
    },
    {
      name: 'preview',
      command: `vite --config dev/preview/vite.config.mjs --port ${PORTS.preview}`,
      env: environment,
    },
  ],
  {
    cwd: REPOSITORY_ROOT,
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

waitForBackend(environment)
  .then(() => seedFixtures(environment))
  .then(() => {
    const usernames = ACCOUNTS.map(account => account.username).join(', ');
    console.log(
      `\nReady: http://127.0.0.1:${PORTS.preview}\nTest logins: ${usernames} (password ${PASSWORD})\n`,
    );
  })
  .catch(error => console.error(error.message));
