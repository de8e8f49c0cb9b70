import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Imports point one way: apps → contract → domain; features → platform; screens → data, device, ui. */
function mayNotImport(files, ...group) {
  const patterns = [{ group, message: 'Imports point one way: see docs/architecture.md.' }];
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}
const SCREENS = ['**/patient/**', '**/clinic/**', '**/account/**'];
const PACKAGES = ['!@ivf/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'apps/mobile/{android,ios}']),
  js.configs.recommended,
  {
    files: ['apps/mobile/**'],
    // The Expo preset registers its own copy of the TypeScript plugin; ours follows.
    extends: [expo.filter((part) => !part.plugins?.['@typescript-eslint'])],
    // The type checker already proves these, many times faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'no-unresolved',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{js,cjs,mjs}'], rules: { 'no-undef': 'off' } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  mayNotImport(['packages/domain/**'], '@ivf/*', 'node:*', 'zod', 'react*'),
  mayNotImport(['packages/contract/**'], '@ivf/server*', '@ivf/mobile*', 'node:*', 'react*'),
  mayNotImport(['apps/server/src/platform/**'], '**/features/**', '**/cli/**'),
  mayNotImport(['apps/server/src/features/**'], '**/cli/**'),
  mayNotImport(['apps/mobile/src/{data,device}/**'], ...SCREENS, '**/ui/**', ...PACKAGES),
  mayNotImport(['apps/mobile/src/ui/**'], ...SCREENS, '**/data/**', ...PACKAGES),
  mayNotImport(['apps/mobile/src/patient/**'], '**/clinic/**', ...PACKAGES),
  mayNotImport(['apps/mobile/src/clinic/**'], '**/patient/**', ...PACKAGES),
);
