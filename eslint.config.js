import expoConfig from 'eslint-config-expo/flat.js';
import jsdoc from 'eslint-plugin-jsdoc';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const MOBILE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.js', '**/*.spec.js'];
const TEST_SUPPORT_FILES = ['test/**', `${MOBILE}/testing/**`];

const DEEP_RELATIVE = {
  regex: '^(\\.\\./){3}',
  message: 'Import across directories by workspace name.',
};
const DEV = {
  regex: '^@podmoga/(dev-|test)|/dev/',
  message: 'apps/ and shared/ import nothing from dev/ or test/.',
};
const FEATURE = { regex: '(^|/)features/', message: 'core/ imports no feature.' };
const FIREBASE = { regex: '^@?firebase(/|$)', message: 'Only services import firebase/*.' };
const SERVICE = { regex: '/services/', message: 'Screens and components call hooks.' };
const UI_LAYER = {
  regex: '/(screens|components)/',
  message: 'Services and the domain import no screen or component.',
};
const REACT = {
  regex: '^(react$|react-native|@react-native|expo|@expo/)|/hooks/',
  message: 'Services and the domain run in plain Node: import no React, Expo or hook.',
};
const OUTSIDE_DOMAIN = {
  regex: '^(firebase|@podmoga/(mobile|functions))',
  message: 'The domain imports neither Firebase nor an app.',
};

/** A later block replaces an earlier one's patterns, so every block repeats the common ones. */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: [...TEST_FILES, ...TEST_SUPPORT_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEEP_RELATIVE, DEV, ...patterns] }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'screenshots/', 'test-results/']),
  expoConfig,
  {
    plugins: { jsdoc },
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-restricted-imports': ['error', { patterns: [DEEP_RELATIVE] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These rules parse every imported package, which multiplies the lint time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'jsdoc/check-param-names': ['error', { checkDestructured: false }],
      'jsdoc/require-jsdoc': [
        'error',
        { publicOnly: true, require: { ArrowFunctionExpression: true, ClassDeclaration: true } },
      ],
      'jsdoc/require-param-type': 'error',
      'jsdoc/require-returns-type': 'error',
      'jsdoc/valid-types': 'error',
    },
  },
  {
    files: ['**/*.cjs', '{apps/functions,benchmarks,dev,scripts,test}/**'],
    languageOptions: { globals: globals.node },
    // Metro inlines environment variables only in code that it bundles.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: [...TEST_FILES, ...TEST_SUPPORT_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  // An adapter's methods are documented once, in the typedef that it implements.
  {
    files: [`${MOBILE}/adapters/*.js`, 'dev/fakes/device/*.js'],
    rules: { 'jsdoc/require-jsdoc': 'off' },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['test/e2e/support/**'], rules: { 'no-empty-pattern': 'off' } },
  // The entries of a text table are templates, documented once above the table.
  { files: ['shared/domain/src/notifications/texts/*'], rules: { 'jsdoc/require-jsdoc': 'off' } },
  restrictImports(['apps/**'], []),
  restrictImports(['shared/**'], [REACT, OUTSIDE_DOMAIN]),
  restrictImports(['apps/*/src/core/**'], [FEATURE]),
  restrictImports([`${MOBILE}/{features,navigation}/**`], [FIREBASE]),
  restrictImports([`${MOBILE}/features/*/{screens,components}/**`], [FIREBASE, SERVICE]),
  restrictImports([`${MOBILE}/features/*/services/**`], [REACT, UI_LAYER]),
]);
