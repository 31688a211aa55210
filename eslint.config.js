const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const PHONE_FILES = ['index.ts', 'src/**/*.{ts,tsx}'];

const NETWORK_MESSAGE = 'Cedar makes no network calls.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'prefetch',
  'openURL',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'bench/output', 'coverage']),
  expoConfig,
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // It reports `import styled from`, which is the form that styled-components documents.
      'import/no-named-as-default': 'off',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    // These files use `require` to evaluate a module on first use, not at launch.
    files: [
      'src/navigation/**',
      'src/screens/outfits/OutfitsScreen.tsx',
      'src/db/backup/lazyModules.ts',
    ],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        {
          globals: NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
          checkGlobalObject: true,
          globalObjects: ['global'],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        { name: 'expo/fetch', message: NETWORK_MESSAGE },
        { name: 'react-native', importNames: ['Share'], message: 'Cedar has no share sheet.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(https?|wss?):/]', message: NETWORK_MESSAGE },
        { selector: 'TemplateElement[value.raw=/^(https?|wss?):/]', message: NETWORK_MESSAGE },
      ],
    },
  },
]);
