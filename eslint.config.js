const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'store',
  'services',
  'lib',
  'schemas',
  'types',
  'constants',
];
const TEST_FILES = ['**/*.test.*', 'tests/**'];

const NO_DEVELOPMENT_IMPORTS = {
  regex: '^(@/|\\./|(\\.\\./)+)(dev|tests)/',
  message: 'Shipped code must not import dev/ or tests/.',
};
const NO_FIREBASE_IMPORTS = {
  regex: '^(firebase/|@/services/(firebase|device|google)/)',
  message: 'Use the Services interfaces.',
};
const NO_PLATFORM_IMPORTS = {
  regex: '^(react|expo|@expo|@react-na)',
  message: 'lib/ must not import React or Expo.',
};

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const MISSING_INTL_CONSTRUCTORS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

function createLayerConfig(layer, index) {
  const patterns = [NO_DEVELOPMENT_IMPORTS];
  if (index > 0) {
    patterns.push({
      regex: `^(@/|(\\.\\./)+)(${LAYERS.slice(0, index).join('|')})/`,
      message: `${layer}/ must not import a layer above it.`,
    });
  }
  if (layer !== 'services' && layer !== 'types') patterns.push(NO_FIREBASE_IMPORTS);
  if (layer === 'lib') patterns.push(NO_PLATFORM_IMPORTS);
  return {
    files: [`${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/*.local/', '{,dev/}{android,ios}/']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, without parsing every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: ['index.ts', 'config/**', 'functions/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEVELOPMENT_IMPORTS] }] },
  },
  {
    files: ['index.ts', 'dev/index.ts', 'dev/fakes/**', ...LAYERS.map((layer) => `${layer}/**`)],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        ...MISSING_INTL_CONSTRUCTORS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { property: 'localeCompare', message: 'Slow on Hermes; use sortByKey.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          message: 'Hermes has no iterator helpers; spread the iterator into an array.',
        },
      ],
    },
  },
]);
