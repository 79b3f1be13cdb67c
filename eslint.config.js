const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Top-level directories, highest first. A layer imports only from the layers after it. */
const LAYERS = [
  ['test'],
  ['dev', 'scripts'],
  ['app'],
  ['components', 'hooks'],
  ['store'],
  ['services'],
  ['lib'],
  ['constants', 'locales'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./${directory}`),
  message: 'Imports run down the layer table in docs/architecture.md.',
}));

const entryPointZones = [
  {
    target: ['./app', './components', './hooks', './store'],
    from: './services/device',
    message: 'Only entry points import device services.',
  },
  { target: './index.ts', from: ['./dev', './test'] },
];

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '**/.expo', 'ios', 'android', 'coverage'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      // dev/ has its own package.json, so its `@/` imports would otherwise count as packages.
      'import/internal-regex': '^@/',
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryPointZones] }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'redux*', '@reduxjs/*', 'expo', 'expo-*'] },
      ],
    },
  },
  {
    files: ['app/**', 'components/**', 'hooks/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in constants/theme.ts.',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
