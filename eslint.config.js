const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Expo's TypeScript settings name only .ts and .tsx files.
const { files, ...typescript } = expo.find(({ languageOptions }) => languageOptions?.parser);

const TESTS = ['**/*.test.*', 'e2e/**', 'testing/**', 'bench/**'];
const LAYERS = ['app', 'components', 'stores', 'sources', 'device', 'domain'];

const importsRunOneWay = LAYERS.slice(1).map((layer, index) => ({
  files: [`${layer}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: LAYERS.slice(0, index + 1).flatMap((above) => [`@/${above}/*`, `../**/${above}/*`]),
            message: `Imports run one way: ${LAYERS.join(' → ')}.`,
          },
          ...(layer === 'domain'
            ? [{ regex: '^(react|expo|zustand|i18next|@/locales)', message: 'Domain rules are pure.' }]
            : []),
        ],
      },
    ],
  },
}));

const missingOnHermes = [
  ...['toSorted', 'toReversed', 'toSpliced', 'formatToParts'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((entry) => ({ ...entry, message: 'Missing or unreliable on Hermes.' }));

module.exports = defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', '.expo/', 'test-results/', 'public/maplibre*'] },
  expo,
  { files: ['**/*.mts'], ...typescript },
  {
    // The TypeScript compiler checks these, far faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'plugins/**', 'scripts/**', 'desktop/**', 'bench/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx', '**/*.mts'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: [...LAYERS, 'locales', 'widgets'].map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: {
      // A log line is the easiest way to leak a position or a key.
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: 'fetch', message: 'Use device/http.' }],
      'no-restricted-properties': ['error', ...missingOnHermes],
      'react/jsx-no-literals': ['error', { ignoreProps: true }],
    },
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Domain rules take the time as an argument.',
        },
      ],
    },
  },
  {
    // These have packages of their own, which are installed only when they are used.
    files: ['desktop/**', 'scripts/map/**', 'scripts/places/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
  ...importsRunOneWay,
]);
