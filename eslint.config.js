const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Top to bottom. A directory imports only from the layers below its own. */
const LAYERS = [
  ['app'],
  ['features/shell'],
  ['features/home'],
  ['features/jobs', 'features/stock', 'features/backup', 'features/spreadsheets'],
  ['features/reels', 'features/calculator'],
  ['features/reports'],
  ['features/movements', 'features/reservations'],
  ['features/ledger', 'features/templates'],
  ['features/catalog'],
  ['features/settings'],
  ['features/measure', 'features/premium'],
  ['components'],
  ['utils'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap((target) =>
    LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((source) => source !== target)
      .map((source) => ({ target: `./src/${target}`, from: `./src/${source}` })),
  ),
);
const toolingZone = {
  target: ['./src', './index.tsx'],
  from: ['./dev', './test', './e2e', './bench'],
};

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'playwright.config.ts'];
const HERMES_MESSAGE = 'Hermes does not implement this API on every platform.';
const BUNDLE_SIZE_IMPORTS = [
  { name: 'date-fns', allowTypeImports: true, message: 'Import functions one by one.' },
];

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'coverage', 'test-results', 'playwright-report'] },
  expoConfig,
  {
    // TypeScript performs these checks, and the rules parse every dependency.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      ...Object.assign(
        {},
        ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules),
      ),
      // The type check covers these in the files that it includes.
      '@typescript-eslint/no-redeclare': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }],
      'no-restricted-imports': ['error', { paths: BUNDLE_SIZE_IMPORTS }],
      'no-restricted-globals': [
        'error',
        ...['WebAssembly', 'Worker', 'window', 'document'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        { name: '__DEV__', message: 'Only the dev entry selects stand-ins.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type="Literal"])',
          message: 'React Native renders strings only inside a Text component.',
        },
        { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
        {
          selector: 'NewExpression[callee.name="TextDecoder"] > Literal[value!="utf-8"]',
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['src/app/**', 'src/features/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...BUNDLE_SIZE_IMPORTS,
            {
              name: 'react-native',
              importNames: ['Text', 'TextInput', 'Pressable', 'Alert', 'Modal'],
              message: 'Use the equivalent in src/components.',
            },
          ],
        },
      ],
    },
  },
]);
