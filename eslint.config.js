import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { desk } from './scripts/lint/index.js';

const workspaceCode = ['{client,server,contract}/**/*.{ts,tsx}'];
const tests = ['**/*.test.{js,ts,tsx}', '**/testing/**', '**/testing.{ts,tsx}'];

// The rules that need types or the whole import graph are in .oxlintrc.json.
export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '{data,.dev-data}',
    'client/{ios,android}',
    'test-results',
    'playwright-report',
  ]),
  js.configs.recommended,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  { files: ['client/**/*.{js,mjs,ts,tsx}'], extends: [expo] },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['client/public/*.js'], languageOptions: { globals: globals.serviceworker } },
  { rules: { eqeqeq: ['error', 'smart'], 'max-lines': ['error', 300] } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // A feature adds its tables and routes to a shared interface by extending it.
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
    },
  },
  {
    files: workspaceCode,
    plugins: { desk },
    rules: {
      'desk/boundaries': 'error',
      'desk/own-tables': 'error',
      // The type checker makes these checks, much faster.
      ...Object.fromEntries(
        ['named', 'namespace', 'export', 'no-unresolved', 'no-named-as-default', 'no-named-as-default-member'].map(
          (rule) => [`import/${rule}`, 'off'],
        ),
      ),
    },
  },
  { files: ['client/**/*.tsx'], ignores: tests, rules: { 'desk/translated-text': 'error' } },
  {
    files: ['client/{app,modules}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'desk/api-in-services': 'error',
      'desk/theme-colours': 'error',
      'desk/theme-type': 'error',
      'desk/grid-spacing': 'error',
    },
  },
  // Jest's mock factories can only load modules with require.
  {
    files: ['client/**/*.test.tsx', 'client/testing/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern even when there are none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
]);
