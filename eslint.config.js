const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each feature may import only the features listed after it. */
const FEATURES = [
  'backup',
  'calendar',
  'timer',
  'generator',
  'sharing',
  'subscription',
  'logs',
  'workouts',
  'exercises',
  'settings',
];
const APP_FILES = ['src/**', 'App.tsx', 'index.ts'];
const PURE_FILES = ['src/*/models/**', 'src/*/utils/**', 'src/utils/**'];

const toSourcePaths = names => names.map(name => `./src/${name}`);

const IMPORT_ZONES = [
  ...FEATURES.map((feature, index) => ({
    target: `./src/${feature}`,
    from: toSourcePaths([...FEATURES.slice(0, index), 'screens', 'navigation']),
    message: 'A feature imports only the features listed after it in FEATURES.',
  })),
  {
    target: toSourcePaths(['components', 'constants', 'hooks', 'utils']),
    from: toSourcePaths([...FEATURES, 'screens', 'navigation']),
    message: 'Common code has no domain knowledge.',
  },
  {
    target: ['./src', './server', './App.tsx', './index.ts'],
    from: './dev',
    message: 'Only dev/, tests and benchmarks import dev/.',
  },
];

const SQL_IMPORTS = {
  group: ['drizzle-orm', 'drizzle-orm/*', '**/database/schema/*'],
  message: 'Only repositories/ and database/ hold SQL.',
};
const PLATFORM_IMPORTS = {
  regex:
    '^(@?react|@?expo|zustand|@tanstack)|/(components|hooks|repositories|contexts)/',
  message: 'models/ and utils/ must run under plain Node.',
};
const IMPURE_APP_IMPORTS = {
  regex: '\\.\\./src/(?!([^/]+/)?(models|utils)/)',
  message: 'The server imports only models/ and utils/ from src/.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_APIS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
].map(api => ({ ...api, message: HERMES_MESSAGE }));

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // tsc reports the same errors without parsing node_modules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'localStorage', '__DEV__'],
      ],
      'no-restricted-properties': ['error', ...MISSING_HERMES_APIS],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web']",
          message: 'Browser-specific code belongs in dev/.',
        },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ['src/database/**', 'src/*/repositories/**'],
    rules: restrictImports(SQL_IMPORTS),
  },
  { files: PURE_FILES, rules: restrictImports(SQL_IMPORTS, PLATFORM_IMPORTS) },
  { files: ['server/**'], rules: restrictImports(IMPURE_APP_IMPORTS) },
]);
