const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['dist/', 'generated/', '.expo/', 'test-results/'] },
  expo,
  { rules: { 'max-lines': ['error', 400] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './features', from: ['./app', './scripts'] },
            { target: './shared', from: ['./app', './features', './scripts'] },
            { target: ['./lib', './theme'], from: ['./app', './features', './shared', './scripts'] },
          ],
        },
      ],
    },
  },
  {
    files: ['lib/**', 'features/*/lib/**'],
    rules: { 'no-restricted-imports': ['error', { name: 'react', message: 'Logic stays free of React.' }] },
  },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['*.js', 'plugins/**'], languageOptions: { globals: globals.node } },
]);
