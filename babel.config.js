const { assertReleaseApiUrl, bundleSettings } = require('./build.config');

module.exports = api => {
  if (api.env('production')) {
    assertReleaseApiUrl(bundleSettings.API_URL);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: ['react-native-worklets/plugin'],
    overrides: [
      {
        // The plugin inlines every variable that a file reads, so libraries are excluded.
        // Tests set their variables at run time.
        exclude: /node_modules/,
        plugins: api.env('test')
          ? []
          : ['transform-inline-environment-variables'],
      },
    ],
  };
};
