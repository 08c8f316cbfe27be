const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Layers of src/, from top to bottom. A layer imports only from the layers below it. */
const LAYERS = ['screens', 'components', 'context', 'storage', 'domain'];

function restrictImports(files, directories) {
  const group = [...directories, 'dev', 'test'].map(directory => `../**/${directory}/**`);
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'vendor/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-console': 'error' },
  },
  restrictImports(['src/**'], []),
  ...LAYERS.map((layer, index) => restrictImports([`src/${layer}/**`], LAYERS.slice(0, index))),
  {
    files: ['scripts/**', 'bench/**', ...TEST_FILES],
    languageOptions: { globals: { Buffer: 'readonly' } },
  },
];
