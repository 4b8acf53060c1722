const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const INDEX_IMPORT_MESSAGE = 'Import the single module; the index adds every export to the bundle.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server/.venv', 'ios', 'android', 'test-results', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      // The bundler and Jest report these, and the rules parse all of node_modules to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'never',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: 'src/screens/booking', from: 'src/screens/schedule' }] },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: INDEX_IMPORT_MESSAGE },
        { name: 'date-fns', message: INDEX_IMPORT_MESSAGE },
      ],
    },
  },
  { files: ['**/*.test.js', 'src/testing/**'], languageOptions: { globals: globals.jest } },
  { files: ['*.config.js', 'dev/*.config.js', 'scripts/**', 'e2e/**'], languageOptions: { globals: globals.node } },
  // Playwright fixtures call a parameter named `use`, and must destructure their first parameter.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
