// Builds the release bundles as Gradle and Xcode do, and checks their size and contents.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { bundleSettings } = require('../build.config');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const DEV_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev', path.sep);
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 7_000_000;
const PLACEHOLDER_API_URL = 'https://api.invalid';
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runCommand = (command, args) =>
  execFileSync(command, args, {
    cwd: REPOSITORY_ROOT,
    env: {
      ...process.env,
      API_URL: bundleSettings.API_URL || PLACEHOLDER_API_URL,
    },
    stdio: 'inherit',
  });

const formatMegabytes = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

const buildBundle = platform => {
  const outputDirectory = path.join(
    REPOSITORY_ROOT,
    'artifacts/bundles',
    platform,
  );
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, { force: true, recursive: true });
  runCommand(process.execPath, [
    path.join(REPOSITORY_ROOT, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
    ...process.argv.slice(2),
  ]);
  runCommand(
    path.join(
      REPOSITORY_ROOT,
      'node_modules/hermes-compiler/hermesc',
      HERMESC_PATHS[process.platform],
    ),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  return {
    platform,
    byteCount: fs.statSync(bytecodePath).size,
    sourcePaths: JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources,
  };
};

const listViolations = ({ platform, byteCount, sourcePaths }) => {
  const violations = sourcePaths
    .filter(sourcePath => sourcePath.startsWith(DEV_DIRECTORY))
    .map(sourcePath => `the ${platform} bundle contains ${sourcePath}`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    violations.push(
      `the ${platform} bytecode is ${formatMegabytes(byteCount)}, above the limit of ${formatMegabytes(MAX_BYTECODE_BYTES)}`,
    );
  }
  return violations;
};

const bundles = PLATFORMS.map(buildBundle);

console.log('\nRelease bytecode, in artifacts/bundles:');
for (const { platform, byteCount, sourcePaths } of bundles) {
  console.log(
    `  ${platform}: ${formatMegabytes(byteCount)}, ${sourcePaths.length} modules`,
  );
}
if (!bundleSettings.API_URL) {
  console.log(
    `API_URL is not set, so these bundles contain the placeholder ${PLACEHOLDER_API_URL} and reach no server.`,
  );
}
for (const violation of bundles.flatMap(listViolations)) {
  console.error(`error: ${violation}`);
  process.exitCode = 1;
}
