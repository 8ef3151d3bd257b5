import js from '@eslint/js';
import prettierConfig from 'eslint-config-prettier/flat';
import importPlugin from 'eslint-plugin-import';
import perfectionist from 'eslint-plugin-perfectionist';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import unusedImports from 'eslint-plugin-unused-imports';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

import { layerZones } from './eslint.layers.mjs';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'dev/public', 'src/drizzle']),
  js.configs.recommended,
  tseslint.configs.recommended,
  prettierConfig,
  {
    languageOptions: { globals: globals.node },
    plugins: { perfectionist, 'unused-imports': unusedImports },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'object-shorthand': 'error',
      'perfectionist/sort-imports': [
        'error',
        {
          type: 'natural',
          internalPattern: ['^@/', '^@dev/', '^@modules/'],
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index'], 'unknown'],
        },
      ],
      'perfectionist/sort-named-imports': ['error', { type: 'natural' }],
      'unused-imports/no-unused-imports': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat['recommended-latest']],
    plugins: { react },
    settings: { react: { version: 'detect' } },
    rules: { 'react/jsx-key': 'error', 'react/self-closing-comp': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'date-fns', message: 'Import "date-fns/<function>" to keep the bundle small.' },
          ],
          patterns: [{ group: ['node:*'], message: 'Node modules do not exist on a phone.' }],
        },
      ],
    },
  },
  {
    files: ['src/{app,features,entities}/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a theme color instead of a color literal.',
        },
      ],
    },
  },
  { files: ['**/*.test.tsx'], languageOptions: { globals: globals.jest } },
]);
