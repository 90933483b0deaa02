const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const APP_FILES = ['index.js', 'App.js', 'src/**/*.js'];
const JEST_FILES = ['{src,dev}/**/*.test.js', 'src/testing/**', 'jest.setup.js'];

// For each directory of src/, the directories that it must not import.
const FORBIDDEN_LAYERS = {
  navigation: ['api'],
  screens: ['navigation', 'api'],
  components: ['navigation', 'screens', 'queries', 'api'],
  queries: ['navigation', 'screens', 'components'],
  hooks: ['navigation', 'screens', 'components', 'api'],
  services: ['navigation', 'screens', 'queries'],
  store: ['navigation', 'screens', 'components', 'queries', 'api'],
  api: ['navigation', 'screens', 'components', 'queries', 'hooks', 'store'],
  lib: ['navigation', 'screens', 'components', 'queries', 'hooks', 'store', 'api'],
};

const LAYER_ZONES = Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
  target: `src/${layer}`,
  from: forbiddenLayers.map((forbiddenLayer) => `src/${forbiddenLayer}`),
  message: `src/${layer} must not import ${forbiddenLayers.join(', ')}.`,
}));
const PRODUCTION_ZONES = [
  {
    target: ['index.js', 'App.js', 'src', 'functions'],
    from: ['dev', 'tests', 'benchmarks'],
    message: 'Production code must not import development tooling.',
  },
  { target: 'functions', from: 'src', message: 'The server must not import the app.' },
  {
    target: 'functions/domain',
    from: 'functions',
    except: ['domain', 'node_modules'],
    message: 'The domain must not import server code.',
  },
];

const BARREL_IMPORTS = {
  regex: '^(@hugeicons/core-free-icons|@expo-google-fonts/[^/]+)$',
  message: 'Import one icon or font weight by path: the barrel adds over 5 MB to the bundle.',
};
const SERVER_IMPORTS = {
  regex: '^(@gatuo/functions(?!/domain$)|(\\.\\.?/)+functions/|firebase-(admin|functions))',
  message: 'The app imports only @gatuo/functions/domain from the server.',
};
const FIREBASE_IMPORTS = {
  regex: '^@?firebase(/|$)',
  message: 'Only src/api and src/services import firebase.',
};
const REACT_IMPORTS = {
  regex: '^(react|react-native|@tanstack/react-query)$',
  message: 'src/api does not depend on React.',
};
const INPUT_OUTPUT_IMPORTS = {
  regex: '^(node:|firebase|sharp$)',
  message: 'The domain has no I/O and also runs in the app.',
};

const HERMES_MESSAGE = 'Not guaranteed in Hermes, which the browser tests do not run.';
const HERMES_RESTRICTIONS = [
  ...[
    'toSorted',
    'withResolvers',
    'fromAsync',
    'groupBy',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
    'union',
    'intersection',
    'difference',
    'symmetricDifference',
  ].map((property) => ({ property })),
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
    'Locale',
    'DurationFormat',
  ].map((property) => ({ object: 'Intl', property })),
  ...['crypto', 'Temporal', 'Iterator'].map((object) => ({ object })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const HERMES_CONFIG = {
  files: ['index.js', 'App.js', 'src/**/*.js', 'functions/domain/**/*.js'],
  ignores: ['**/*.test.js', 'src/testing/**'],
  rules: {
    'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'MemberExpression[property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])',
        message: `Iterator helpers: ${HERMES_MESSAGE}`,
      },
    ],
  },
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

function restrictPaths(zones) {
  return { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] };
}

module.exports = defineConfig([
  globalIgnores(['build', '**/.expo', '**/android', '**/ios']),
  expoConfig,
  { languageOptions: { ecmaVersion: 'latest' }, rules: restrictImports(BARREL_IMPORTS) },
  {
    files: ['*.config.js', 'dev/*.config.js', '**/*.mjs', '{functions,tests,benchmarks}/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  HERMES_CONFIG,
  { files: JEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: [...APP_FILES, 'functions/**/*.js'],
    ignores: ['**/*.test.js', 'src/testing/**'],
    rules: {
      ...restrictPaths([...PRODUCTION_ZONES, ...LAYER_ZONES]),
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development-only behaviour belongs in dev/.' },
      ],
    },
  },
  { files: APP_FILES, rules: restrictImports(BARREL_IMPORTS, SERVER_IMPORTS, FIREBASE_IMPORTS) },
  // Node runs src/api in the server tests and benchmarks, and needs the file extensions.
  { files: ['src/api/**'], rules: { 'import/extensions': ['error', 'ignorePackages'] } },
  { files: ['src/services/**'], rules: restrictImports(BARREL_IMPORTS, SERVER_IMPORTS) },
  { files: ['src/api/**'], rules: restrictImports(BARREL_IMPORTS, SERVER_IMPORTS, REACT_IMPORTS) },
  {
    files: ['functions/domain/**'],
    ignores: ['**/*.test.js'],
    rules: restrictImports(INPUT_OUTPUT_IMPORTS),
  },
  {
    // The resolver reads firebase's browser typings, which omit getReactNativePersistence.
    files: ['src/services/authPersistence.js'],
    rules: { 'import/named': 'off' },
  },
]);
