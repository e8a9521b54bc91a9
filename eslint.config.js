const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** From the top layer down. A layer imports only the layers below it. */
const LAYERS = [
  ['./app'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/stores'],
  ['./src/services'],
  ['./src/db', './src/api'],
  ['./src/types', './src/lib'],
];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: LAYERS.flat(), from: './src/device', message: 'Only an entry point imports device adapters.' },
  { target: ['./app', './src', './modules', './index.ts'], from: ['./dev', './test', './e2e'] },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'signal', property: 'throwIfAborted' },
].map((entry) => ({ ...entry, message: 'The phone runtime does not implement it.' }));

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'server', '**/*.gen.ts', 'test-results']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{app,src,modules}/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/{services,db,api}/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  // Playwright names the callback of a fixture `use`.
  { files: ['{e2e,bench}/**/*.ts'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
