// Runs the steps of a native build that need no SDK: autolinking and codegen, for both platforms.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const MODULES_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'artifacts/codegen');
const PLATFORMS = ['android', 'ios'];

const runReactNativeScript = (script, args) =>
  execFileSync(
    process.execPath,
    [path.join(MODULES_DIRECTORY, 'react-native', script), ...args],
    { cwd: REPOSITORY_ROOT, encoding: 'utf8' },
  );

const readLibrary = name => {
  const root = path.join(MODULES_DIRECTORY, name);
  const { codegenConfig } = JSON.parse(
    fs.readFileSync(path.join(root, 'package.json'), 'utf8'),
  );
  return { name, root, codegenConfig };
};

const hasNativeCode = ({ name, root }) =>
  name !== 'react-native' &&
  fs
    .readdirSync(root)
    .some(entry => PLATFORMS.includes(entry) || entry.endsWith('.podspec'));

const checkAutolinking = (libraries, platform, config) =>
  libraries
    .filter(({ name }) => !config.dependencies[name]?.platforms[platform])
    .map(({ name }) => `${name} does not autolink on ${platform}`);

const checkCodegen = (libraries, platform) => {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${REPOSITORY_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    // Without this flag, React Native's own specs are written into node_modules.
    '--forceOutputPath',
  ]);
  const generatedNames = new Set(
    fs
      .readdirSync(outputDirectory, { recursive: true })
      .map(entry => path.parse(entry).name),
  );
  return libraries
    .filter(
      ({ codegenConfig }) =>
        codegenConfig &&
        !codegenConfig.includesGeneratedCode &&
        !generatedNames.has(codegenConfig.name),
    )
    .map(({ name }) => `codegen wrote no ${platform} spec for ${name}`);
};

const readPermissions = manifestPath => {
  const manifest = fs.existsSync(manifestPath)
    ? fs.readFileSync(manifestPath, 'utf8')
    : '';
  return [...manifest.matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map(
    match => match[1],
  );
};

// Gradle merges every library's permissions into the app's manifest.
const checkMergedPermissions = libraries => {
  const appPermissions = readPermissions(
    path.join(REPOSITORY_ROOT, 'android/app/src/main/AndroidManifest.xml'),
  );
  return libraries.flatMap(({ name, root }) =>
    readPermissions(path.join(root, 'android/src/main/AndroidManifest.xml'))
      .filter(permission => !appPermissions.includes(permission))
      .map(
        permission =>
          `${name} merges ${permission}; declare or remove it in AndroidManifest.xml`,
      ),
  );
};

fs.rmSync(OUTPUT_DIRECTORY, { force: true, recursive: true });
const config = JSON.parse(runReactNativeScript('cli.js', ['config']));
const libraries = Object.keys(dependencies)
  .map(readLibrary)
  .filter(hasNativeCode);
const errors = [
  ...PLATFORMS.flatMap(platform => [
    ...checkAutolinking(libraries, platform, config),
    ...checkCodegen(libraries, platform),
  ]),
  ...checkMergedPermissions(libraries),
];

console.log(
  `Checked autolinking, codegen and merged permissions of ${libraries.length} native libraries.`,
);
for (const error of errors) {
  console.error(`error: ${error}`);
  process.exitCode = 1;
}
