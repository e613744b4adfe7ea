import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', '*.config.ts'];
const APPS = ['@airtest/server', '@airtest/server/*', '@airtest/tablet', '**/apps/**'];
const HOST = ['node:*', 'react', 'react-native', 'expo', 'expo-*'];

const forbid = (files, group, message, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'data/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // A write that nobody awaits is a write whose failure nobody sees.
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['apps/tablet/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.cjs', 'apps/tablet/*.js', 'apps/tablet/**/testing/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbid(['packages/*/src/**'], [...APPS, ...HOST], 'Packages run on every platform and never import an app.', [
    'packages/*/src/node.ts',
  ]),
  forbid(
    ['packages/domain/src/**'],
    ['@airtest/*', ...APPS, ...HOST],
    'The domain is pure and imports no other package.',
  ),
  forbid(['apps/tablet/**/*.{ts,tsx}'], ['@airtest/server', 'node:*'], 'The app reaches the server over HTTP only.'),
  {
    files: ['apps/tablet/app/**', 'apps/tablet/src/features/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Platform', message: 'Screens never ask which platform they are on. Use src/platform.' },
        { object: 'Alert', message: 'Alert does nothing on the web. Use a notice, or undo.' },
      ],
    },
  },
);
