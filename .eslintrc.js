const DEVICE_IMPORTS = {
  group: ['**/Device', '**/Device/*'],
  message: 'Only entry points import src/Device; use useDevice().',
};
const DEV_IMPORTS = {
  group: ['**/dev/*'],
  message: 'src/ must work without dev/.',
};
const ABSENT_FROM_HERMES = ['fromAsync', 'groupBy', 'toSorted'].map(
  property => ({ property, message: 'Hermes lacks it; only V8 runs it.' }),
);

const LITERAL_JSX_TEXT = [
  'JSXText[value=/\\S|^ +$/]',
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal',
].map(selector => ({
  selector,
  message:
    'Text comes from the locale files. Outside <Text>, even a space crashes the phone, though not the preview.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  plugins: ['import'],
  ignorePatterns: ['artifacts/', 'src/API/schema.d.ts'],
  rules: {
    'import/order': [
      'error',
      {
        alphabetize: { order: 'asc', caseInsensitive: true },
        groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
      },
    ],
    'no-restricted-globals': [
      'error',
      'window',
      'document',
      'localStorage',
      'navigator',
    ],
    // JSX uses the automatic runtime.
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['src/**', 'App.js'],
      excludedFiles: '*.test.js',
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [DEVICE_IMPORTS, DEV_IMPORTS] },
        ],
        'no-restricted-properties': ['error', ...ABSENT_FROM_HERMES],
        'no-restricted-syntax': ['error', ...LITERAL_JSX_TEXT],
      },
    },
    {
      files: ['index.js'],
      excludedFiles: 'dev/**',
      rules: {
        'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      },
    },
    {
      files: ['dev/preview/**', 'e2e/**'],
      env: { browser: true },
      rules: { 'no-restricted-globals': 'off' },
    },
    {
      files: ['dev/stack/**', 'e2e/**', 'scripts/**', '*.config.js'],
      env: { node: true },
    },
    { files: ['dev/testing/**'], env: { jest: true } },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
