import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**', 'e2e/**', '*.config.*'];

/** Forbids the source of `workspace` to import `workspaces`, by package name or by path, and `modules`. */
function restrictImports(workspace, workspaces, modules = []) {
  const names = workspaces.join('|');
  const patterns = [
    {
      regex: `^(@muselet/|(\\.\\./)+)(${names})(/|$)`,
      message: 'Imports point one way: see docs/architecture.md.',
    },
    ...modules.map((regex) => ({ regex, message: `${workspace} must not depend on this module.` })),
  ];
  return {
    files: [`${workspace}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'e2e/results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['{domain,backend,mobile}/**'], rules: { 'no-console': 'error' } },
  {
    files: ['mobile/**', 'dev/browser/**'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs' },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports('domain', ['backend', 'mobile', 'dev', 'e2e', 'bench'], ['^node:', '^react', '^expo']),
  restrictImports('backend', ['mobile', 'dev', 'e2e', 'bench']),
  restrictImports('mobile', ['backend', 'dev', 'e2e', 'bench'], ['^node:', '^exceljs']),
  restrictImports('dev', ['e2e', 'bench']),
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Take the time as a parameter.',
        },
      ],
    },
  },
);
