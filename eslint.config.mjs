import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/test-utils/**', 'e2e/**'];

/** The app's layers, outermost first. A layer imports only from the layers after it. */
const APP_LAYERS = ['components', 'hooks', 'stores', 'services'];

const DEV_IMPORT_PATTERN = {
  regex: '(^|/)dev(/|$)',
  message: 'Only tests and dev/ modules may import from a dev/ directory.',
};

function createLayerRule(layer, layerIndex) {
  const outerLayers = APP_LAYERS.slice(0, layerIndex);
  const patterns = outerLayers.map(outerLayer => ({
    regex: `^(\\.\\./)+${outerLayer}(/|$)`,
    message: `${layer} must not import from ${outerLayer}.`,
  }));
  return {
    files: [`apps/mobile/src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT_PATTERN, ...patterns] }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this.';

export default defineConfig(
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'backend/',
      'apps/mobile/{android,ios}/',
      'playwright-report/',
      'test-results/',
    ],
  },
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/*/src/**', 'apps/mobile/index.ts', 'packages/**', 'scripts/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT_PATTERN] }] },
  },
  APP_LAYERS.map(createLayerRule),
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
);
