import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const REACT_FILES = ['mobile/**/*.{ts,tsx}', 'dev/{phone,preview,device}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/test/**', 'e2e/**'];

function forbidWorkspaces(...workspaceNames) {
  const names = workspaceNames.join('|');
  return {
    regex: `^@gabarit/(${names})\\b|^(\\.\\./)+((${names})/src|dev)/`,
    message: 'Dependencies point one way: dev > mobile > core, and dev > backend > routing > core.',
  };
}

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.data/', '**/.cache/', '**/.expo/', '**/android/', '**/ios/', '**/test-results/']),
  { files: ['**/*.{ts,mts,mjs,js}'], ignores: REACT_FILES, extends: [typescriptEslint.configs.recommended] },
  {
    files: REACT_FILES,
    extends: [expoConfig],
    // The type check already resolves every import and export.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.js', 'mobile/test/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['core/src/**'], forbidWorkspaces('routing', 'backend', 'mobile', 'dev'), {
    regex: '^(node:|react|expo)',
    message: 'core is pure: no I/O, React or Node API.',
  }),
  restrictImports(['routing/src/**'], forbidWorkspaces('backend', 'mobile', 'dev'), {
    regex: '^(express|pg|node:https?)$',
    message: 'routing contains no HTTP and no SQL.',
  }),
  restrictImports(['backend/**'], forbidWorkspaces('mobile', 'dev')),
  restrictImports(['mobile/**'], forbidWorkspaces('routing', 'backend', 'dev')),
  restrictImports(['mobile/src/**'], forbidWorkspaces('routing', 'backend', 'dev'), {
    regex: '/adapters/',
    message: 'Only entry points import platform adapters.',
  }),
);
