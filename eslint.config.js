const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const SHIPPED_FILES = [
  'index.js',
  'App.tsx',
  '{assets,components,lib,locales,styles}/**/*.{ts,tsx}',
];
const REACT_PACKAGES = ['react', 'react-*', '@react-*/*'];

// Metro does not tree-shake, so these packages are imported by subpath.
const BARREL_PACKAGES = [
  'date-fns',
  'date-fns/locale',
  '@fortawesome/free-solid-svg-icons',
];

const restrictImports = (files, directories, packages = []) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: BARREL_PACKAGES.map(name => ({
          name,
          message: 'Import by subpath.',
        })),
        patterns: [
          {
            group: [
              ...['dev', 'test', ...directories].map(name => `**/${name}/**`),
              ...packages,
            ],
            message: 'See "Import direction" in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const ADAPTERS = ['Storage', 'ShareCard', 'Device'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/', 'vendor/']},
  ...reactNativeConfig,
  {
    files: ['{test,bench}/**'],
    languageOptions: {globals: {jest: 'readonly', expect: 'readonly'}},
  },
  {files: TEST_FILES, rules: {'jest/expect-expect': 'error'}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '{test,e2e,bench}/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'crypto', 'TextDecoder'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: HERMES_MESSAGE},
        {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
        ...[
          'PluralRules',
          'Segmenter',
          'RelativeTimeFormat',
          'ListFormat',
          'Locale',
        ].map(property => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  restrictImports(SHIPPED_FILES, []),
  restrictImports(['App.tsx', 'components/**'], ADAPTERS),
  restrictImports(
    ['lib/Services/**'],
    ['components', ...ADAPTERS],
    REACT_PACKAGES,
  ),
  restrictImports(
    ['lib/State/**'],
    ['components', 'Services', ...ADAPTERS],
    REACT_PACKAGES,
  ),
  restrictImports(
    ['lib/Interfaces/**'],
    ['components', 'Services', 'State', ...ADAPTERS],
  ),
  restrictImports(
    ['lib/Domain/**'],
    ['components', 'Services', 'State', 'Interfaces', ...ADAPTERS],
    REACT_PACKAGES,
  ),
  restrictImports(
    ['lib/{Storage,ShareCard}/**'],
    ['components', 'Services', 'State', 'Device'],
  ),
  restrictImports(['lib/Device/**'], ['components', 'Services', 'State']),
];
