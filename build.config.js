const fs = require('node:fs');
const path = require('node:path');

const ENV_FILE = path.join(__dirname, '.env');

// Metro, Babel, Gradle and Xcode all read their settings through this module, so they cannot disagree.
// loadEnvFile leaves a variable that is already set unchanged.
if (fs.existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

const readVariables = names =>
  Object.fromEntries(names.map(name => [name, process.env[name] ?? '']));

/** The values that Babel inlines into the bundle, where anyone who has the app can read them. */
const bundleSettings = readVariables([
  'API_URL',
  'DEBUG_API_URL',
  'GOOGLE_MAPS_API_KEY',
]);

const signingSettings = readVariables([
  'ANDROID_KEYSTORE_PATH',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
  'ANDROID_KEY_PASSWORD',
]);

const assertReleaseApiUrl = apiUrl => {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `a release build needs API_URL to be an https URL, got "${apiUrl}"; set it in .env or the environment`,
    );
  }
};

module.exports = { assertReleaseApiUrl, bundleSettings, signingSettings };
