const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const APP_FILES = ['index.tsx', '{app,components,lib,modules}/**/*.{ts,tsx}'];
const NODE_FILES = ['{publisher,server,scripts}/**/*.ts'];
const PURE_FILES = ['lib/{timetable,planner,search,islands}/**/*.ts'];
const UNIT_TEST_FILES = ['**/__tests__/**'];

const NO_DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|tests|e2e)(/|$)',
  message: 'Production code must not import dev/, tests/ or e2e/.',
};
const NO_COMPONENT_IMPORTS = {
  regex: '^(\\.\\./)+(components|app)(/|$)',
  message: 'lib/ must not import components/ or app/.',
};
const NO_FRAMEWORK_IMPORTS = {
  regex: '^(@?react|@?expo|@shopify/react-native|@tanstack/react|node:)',
  message: 'This directory is pure TypeScript, shared by the app and the publisher.',
};
const NO_BARREL_ASSET_IMPORTS = {
  regex: '^(@expo/vector-icons|@expo-google-fonts/[\\w-]+)$',
  message: 'Import one icon set or font by subpath: the package root bundles every font file.',
  allowTypeImports: true,
};

/** A later entry replaces the rule's options, so each one lists all of its patterns. */
function restrictImports(files, patterns) {
  return { files, ignores: UNIT_TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores([
    '{android,ios,build,dist,test-results,playwright-report}/',
    'dev/{dist,public}/',
    '**/.expo/',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  { linterOptions: { noInlineConfig: true } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // The compiler checks these, and the rules parse every imported package to do the same.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrictImports(NODE_FILES, [NO_DEV_IMPORTS]),
  restrictImports(APP_FILES, [NO_DEV_IMPORTS, NO_BARREL_ASSET_IMPORTS]),
  restrictImports(['lib/**/*.{ts,tsx}'], [NO_DEV_IMPORTS, NO_BARREL_ASSET_IMPORTS, NO_COMPONENT_IMPORTS]),
  restrictImports(PURE_FILES, [NO_DEV_IMPORTS, NO_COMPONENT_IMPORTS, NO_FRAMEWORK_IMPORTS]),
  {
    files: APP_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in through AppDependencies, from dev/.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name=/^(OS|EXPO_OS)$/][right.value='web']",
          message: 'Browser preview code belongs in dev/.',
        },
        {
          selector: "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
          message: 'Browser preview code belongs in dev/.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    // These load modules synchronously, at a time or from a path that a static import cannot express.
    files: ['dev/index.tsx', 'e2e/harness/scene.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured parameter, even when there are none.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    // bench/ installs its own dependencies on first use.
    files: ['bench/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
]);
