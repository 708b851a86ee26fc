const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];

const developmentCode = { regex: '(^|/)(dev|test)/', message: 'src/ cannot import dev/ or test/.' };
const nativeServices = {
  regex: '(^|/)(services|\\.)/native(/|$)',
  message: 'Only index.ts imports services/native/.',
};
const database = { regex: '(^|/)database/', message: 'Call a store operation, not database/.' };
const otherLayers = {
  regex: '^(@/|\\.\\./|react|expo)',
  message: 'domain/ imports no other layer, React or Expo.',
};

function restrictImports(files, patterns) {
  return { files, ignores: testFiles, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const absentFromHermes = [
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Object', property: 'groupBy' },
  { property: 'toSorted' },
].map((member) => ({ ...member, message: 'Hermes does not implement this member.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: testFiles, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: testFiles,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'crypto', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': ['error', ...absentFromHermes],
    },
  },
  {
    files: ['src/screens/**', 'src/components/**'],
    ignores: [...testFiles, 'src/components/illustrations/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour token from constants/theme.',
        },
      ],
    },
  },
  restrictImports(['dev/**'], [nativeServices]),
  restrictImports(['src/**'], [developmentCode, nativeServices]),
  restrictImports(
    ['src/{screens,components,hooks,navigation}/**'],
    [developmentCode, nativeServices, database],
  ),
  restrictImports(['src/domain/**'], [developmentCode, otherLayers]),
]);
