const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@rneui',
  '@noble',
  '@shopify',
  '@bam.tech',
  '@dr.pogodin',
  '@reduxjs',
  'react-redux',
  'immer',
  'standard-navigation',
];

// Date tests assume a phone in Texas.
process.env.TZ = 'America/Chicago';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './dev/testing/jestSetup.js',
  ],
  transform: { '\\.m?js$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  testTimeout: 60_000,
};
