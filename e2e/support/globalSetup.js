const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { concurrently } = require('concurrently');
const getPort = require('get-port');
const backend = require('../../dev/stack/backend');

const VITE_CONFIG_PATH = path.join(
  backend.REPOSITORY_ROOT,
  'dev/preview/vite.config.mjs',
);

const getDatabaseUrl = name =>
  Object.assign(new URL(process.env.DATABASE_URL ?? 'postgres:///'), {
    pathname: `/${name}`,
  }).href;

const startPreview = async outputDirectory => {
  const vite = await import('vite');
  const options = {
    configFile: VITE_CONFIG_PATH,
    logLevel: 'error',
    build: { outDir: outputDirectory },
  };
  await vite.build(options);
  return vite.preview({ ...options, preview: { port: await getPort() } });
};

/** Starts the real server, the stand-in and the preview, on ports, a database and Redis keys of their own. */
module.exports = async () => {
  const name = `bluebonnet_e2e_${process.pid}`;
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), `${name}-`));
  const ports = {
    api: await getPort(),
    standin: await getPort(),
    smtp: await getPort(),
  };
  const environment = backend.buildEnvironment({
    name,
    ports,
    databaseUrl: getDatabaseUrl(name),
    blobDirectory: path.join(temporaryDirectory, 'blobs'),
  });
  const logPath = path.join(
    backend.REPOSITORY_ROOT,
    'artifacts/e2e-server.log',
  );

  backend.buildBinaries();
  backend.prepareDatabase(environment);
  const { API_URL, STANDIN_URL, REDIS_URL, REDIS_NAMESPACE } = environment;
  Object.assign(process.env, {
    API_URL,
    STANDIN_URL,
    REDIS_URL,
    REDIS_NAMESPACE,
    SERVER_LOG_PATH: logPath,
  });
  const preview = await startPreview(path.join(temporaryDirectory, 'preview'));
  process.env.PREVIEW_URL = preview.resolvedUrls.local[0];

  // The stand-in's output is hidden, because it prints every message.
  const processes = concurrently(
    backend.listBackendCommands(ports, environment),
    { outputStream: fs.createWriteStream(logPath), hide: ['standin'] },
  );
  const exited = Promise.allSettled([processes.result]);
  await backend.waitForBackend(environment);

  return async () => {
    processes.commands.forEach(command => command.kill());
    await Promise.all([exited, preview.close()]);
    backend.runBinary('localstore', ['drop'], environment);
    fs.rmSync(temporaryDirectory, { recursive: true });
  };
};
