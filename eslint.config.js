const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only from itself and from the layers below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks'],
  ['stores', 'services'],
  [
    'activities',
    'activityPlayer',
    'audio',
    'books',
    'curriculum',
    'dailySession',
    'entitlements',
    'monthlyPacks',
    'parentLock',
    'profiles',
    'progress',
    'storage',
    'tracing',
    'worksheets',
  ],
  ['components'],
  ['data', 'geometry', 'theme', 'types', 'utils'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: navigation, screens, hooks, stores, domains, components, data.',
}));

const SUBJECT_DIRECTORIES = ['baca', 'hitung', 'kelas1', 'permainan', 'pola', 'tulis'].map(
  (subjectId) => `./src/curriculum/${subjectId}`,
);

const subjectZones = SUBJECT_DIRECTORIES.map((target) => ({
  target,
  from: SUBJECT_DIRECTORIES.filter((directory) => directory !== target),
  message: 'A builder that two subjects use belongs in src/curriculum/common.',
}));

// TypeScript, Node and Chromium all have these, so only a phone would fail.
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', '.cache', 'functions/lib', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc covers these rules, which parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Only require() evaluates a module both late and synchronously.
    files: ['src/navigation/deferredModules.ts', 'dev/controls/LazyDevControls.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'functions/src/**/*.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'window',
        'document',
        'navigator',
        'localStorage',
        'location',
      ],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...subjectZones,
            {
              target: ['./index.ts', './src', './functions/src'],
              from: ['./dev', './functions/dev', './scripts', './test', './e2e'],
              message: 'Production code must not import development or test code.',
            },
            {
              target: './functions/src',
              from: ['./src', './functions/test'],
              message: 'functions/src is deployed without the rest of the repository.',
            },
          ],
        },
      ],
    },
  },
]);
