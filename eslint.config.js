import javascript from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import layers from './eslint.layers.js';

const keepApart = (workspace, others) => ({
  files: [`${workspace}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: others.map((other) => ({
          group: [`@nearby/${other}`, `**/${other}/src/**`],
          message: 'Workspaces share code only through @nearby/core.',
        })),
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/{ios,android}/', 'data/', 'data-demo/']),
  javascript.configs.recommended,
  { files: ['{mobile,console}/**'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    // The compiler checks imports, and far faster than these rules do.
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'named', 'default', 'export', 'no-named-as-default']
        .concat('no-named-as-default-member')
        .map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/test/**', 'e2e/**'],
    languageOptions: { globals: globals.jest },
    rules: {
      // Playwright reads a fixture's needs from its first parameter, even an empty one.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  layers,
  keepApart('core', ['server', 'mobile', 'console']),
  keepApart('server', ['mobile', 'console']),
  keepApart('mobile', ['server', 'console']),
  keepApart('console', ['server', 'mobile']),
);
