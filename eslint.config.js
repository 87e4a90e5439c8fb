import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

const DEV = {
  group: ['**/dev/**', '**/tests/**'],
  message: 'Shipped code must work without dev/ and tests/.',
};
const APP = { regex: '^(\\.\\./)+src/', message: 'Only entries may import the app.' };
const SERVER = {
  group: ['**/functions/src/**', 'firebase-admin*'],
  message: 'Only entries may import the server.',
};
const FIREBASE = { group: ['firebase', 'firebase/*'], message: 'Only services know Firebase.' };
const LOGGER = {
  group: ['firebase-functions/logger'],
  message: 'Use logFailure, which keeps user data out of logs.',
};
const REACT = { regex: '^(react|expo)', message: 'core/ is pure TypeScript.' };
const SERVICES = {
  group: ['**/services/**'],
  allowTypeImports: true,
  message: 'Screens and components get data from hooks.',
};
const DEVICE_PARTS = {
  group: ['**/device/phone/**', '**/device/browser/**'],
  message: 'An entry hands device parts in.',
};

/** These pass the type check and every test, and throw on a phone. */
const MISSING_ON_PHONES = [
  { property: 'toSorted' },
  { property: 'toWellFormed' },
  { property: 'throwIfAborted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
].map((member) => ({ ...member, message: 'Hermes or React Native lacks it.' }));

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist', '**/public', '**/.expo', '.cache', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks what these rules check, without parsing every dependency again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['core/**/*.ts'], [DEV, APP, SERVER, FIREBASE, REACT]),
  restrictImports(['functions/**/*.ts'], [DEV, APP, LOGGER]),
  restrictImports(['functions/src/logging/*.ts'], [DEV, APP]),
  restrictImports(['index.ts', 'web/**/*.ts', 'scripts/**/*.ts'], [DEV]),
  restrictImports(['src/**/*.{ts,tsx}'], [DEV, SERVER, FIREBASE, DEVICE_PARTS]),
  restrictImports(
    ['src/services/**/*.ts', 'src/device/*/authPersistence.ts', 'src/types/*.d.ts'],
    [DEV, SERVER, DEVICE_PARTS],
  ),
  restrictImports(
    ['src/{screens,components}/**/*.{ts,tsx}'],
    [DEV, SERVER, FIREBASE, DEVICE_PARTS, SERVICES],
  ),
  {
    files: ['core/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
        ...MISSING_ON_PHONES,
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/browser/**'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_ON_PHONES] },
  },
  {
    files: ['src/**', 'core/**', 'functions/**'],
    rules: { 'no-restricted-globals': ['error', '__DEV__'], 'no-console': 'error' },
  },
  {
    files: ['src/**', 'functions/**'],
    ignores: ['src/services/recordService.ts', 'functions/src/store/toAdminQuery.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression:matches([callee.name=/^(where|orderBy)$/], [callee.property.name=/^(where|orderBy)$/])',
          message: 'Declare the query in core/queries, where the index test finds it.',
        },
      ],
    },
  },
]);
