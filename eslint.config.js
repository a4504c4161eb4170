import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const app = ['frontend/**/*.{ts,tsx,js}', 'dev/app/**/*.{ts,js}'];
const tests = ['**/*.test.{ts,tsx}', '**/test/**', '*.config.ts', '*/*.config.ts'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/public/', '**/.expo/', '**/.data/', 'test-results/']),
  { files: app, extends: [expo] },
  typescript.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: tests,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'frontend/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: app,
    // The compiler and the bundler already check what these would, and much faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  // Expo's and Jest's configuration files, and Jest's mock factories, are CommonJS.
  {
    files: ['frontend/*.js', 'dev/app/*.js', 'frontend/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
