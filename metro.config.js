const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { bundleSettings } = require('./build.config');

const escapeRegExp = text => text.replace(/[^\w]/g, '\\$&');
const matchDirectory = name =>
  new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Transformed files contain the inlined settings, so a changed value must miss the cache.
  cacheVersion: JSON.stringify(bundleSettings),
  resolver: { blockList: ['artifacts', 'server'].map(matchDirectory) },
});
