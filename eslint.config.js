const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only the layers after it.
const LAYERS = [
  'app',
  'shell',
  'features',
  'components',
  'hooks',
  'ui',
  'navigation',
  'dataset',
  'storage',
  'device',
  'i18n',
  'domain',
];
const FEATURES = [
  'onboarding',
  'home',
  'directory',
  'search',
  'saved',
  'guides',
  'self-test',
  'calculators',
  'helplines',
  'settings',
];
const TOOLING_DIRECTORIES = ['./dev', './test', './e2e', './benchmarks', './build'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: ['./src/root.tsx', ...LAYERS.slice(0, index).map((upperLayer) => `./src/${upperLayer}`)],
  message: `Imports point down this list: ${LAYERS.join(', ')}.`,
}));

const featureZones = FEATURES.map((feature) => ({
  target: ['./src/app', './src/shell', `./src/features/!(${feature})/**`],
  from: `./src/features/${feature}`,
  except: ['./index.ts'],
  message: 'Import a feature through its index.ts.',
}));

const programZones = [
  { target: './src', from: [...TOOLING_DIRECTORIES, './pipeline'] },
  { target: './pipeline', from: TOOLING_DIRECTORIES },
  { target: './pipeline', from: './src', except: ['./domain'] },
];

const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator', property: 'from' },
  { property: 'toSorted' },
];

module.exports = defineConfig([
  { ignores: ['build/', 'dist/', 'android/', 'ios/', 'coverage/', '**/.expo/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, ...programZones] }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network requests.',
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'phosphor-react-native',
          allowTypeImports: true,
          message: 'The package index bundles every icon. Import phosphor-react-native/src/icons/<Name>.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((api) => ({ ...api, message: 'Hermes does not implement it.' })),
        { property: 'localeCompare', message: 'It is slow on Hermes. Sort text in the pipeline.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
          message: 'Hermes has no iterator helpers. Convert the iterator to an array first.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['react*', 'expo*', 'node:*'], message: 'The domain runs on both Node and Hermes.' },
          ],
        },
      ],
    },
  },
]);
