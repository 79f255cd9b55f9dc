import javascript from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const FORBIDDEN_IN_SHIPPED_CODE = [
  { group: ['**/dev/**', '@semt/dev-*'], message: 'Shipped code must not import from dev/.' },
  {
    group: ['@semt/server', '@semt/mobile', '@semt/panel', '**/server/src/**', '**/mobile/src/**', '**/panel/src/**'],
    message: 'The apps share only @semt/domain.',
  },
  { group: ['react-native-web'], message: 'react-native-web belongs to the preview in dev/mobile.' },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  ...['Map', 'Object'].map((object) => ({ object, property: 'groupBy' })),
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((builtIn) => ({ ...builtIn, message: 'Hermes, the JavaScript engine on phones, does not have it.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', '**/expo-env.d.ts']),
  javascript.configs.recommended,
  expoConfig,
  {
    // The compiler resolves imports; these rules would parse every dependency a second time.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['apps/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: FORBIDDEN_IN_SHIPPED_CODE }] },
  },
  {
    files: ['apps/mobile/**', 'packages/domain/**', 'dev/{fake-device,mobile}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
);
