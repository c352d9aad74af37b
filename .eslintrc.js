/** Imports run down this list, never up. */
const LAYERS = [
  'src/navigation',
  'src/screens',
  'src/components',
  'src/hooks',
  'src/runtime',
  'src/store',
  'src/api',
  'src/modules',
];
const PRODUCT = ['src', 'contract', 'functions', 'index.js'];

const zones = [
  ...LAYERS.slice(0, -1).map((from, index) => ({
    from,
    target: LAYERS.slice(index + 1),
    except: ['./routes.ts'],
    message: 'Imports run down the layers, never up.',
  })),
  {
    from: LAYERS,
    target: ['src/theme', 'src/i18n', 'src/utils'],
    message: 'What every layer may use depends on none of them.',
  },
  {
    from: 'src/services/phone',
    target: LAYERS,
    message: 'Take the service from the entry point instead.',
  },
  {
    from: ['dev', 'test'],
    target: PRODUCT,
    message: 'The product ships without these folders.',
  },
  { from: 'src', target: ['contract', 'functions'] },
  { from: 'functions', target: ['contract', 'src'] },
];

// Jest and the preview have all of these, so only lint can catch them.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames'].map(
    property => ({
      object: 'Intl',
      property,
    }),
  ),
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'android/', 'ios/', 'vendor/'],
  rules: {
    'import/no-restricted-paths': ['error', { zones }],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['__tests__/**', 'test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true, allowedNames: ['stylesFor'] },
        ],
      },
    },
    {
      files: ['src/**', 'contract/**'],
      rules: {
        'no-restricted-globals': ['error', 'TextDecoder', 'structuredClone'],
        'no-restricted-properties': [
          'error',
          ...MISSING_IN_HERMES.map(api => ({
            ...api,
            message: 'Hermes lacks it.',
          })),
        ],
      },
    },
    { files: ['__tests__/**', 'test/**'], env: { jest: true, node: true } },
  ],
};
