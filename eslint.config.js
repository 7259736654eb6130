const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const APP_FILES = ['index.js', 'App.js', 'src/**/*.js'];
const JEST_FILES = ['**/*.test.js', '**/*.test.{ios,android}.js', 'test/support/jest/**'];

/** For each directory of src/, the other directories that it may import. */
const PERMITTED_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', 'store', 'utils', 'styles'],
  screens: ['components', 'hooks', 'store', 'utils', 'styles'],
  components: ['utils', 'styles'],
  hooks: ['store', 'services', 'utils'],
  store: ['services', 'utils'],
  services: ['config', 'utils'],
  utils: [],
  styles: [],
  config: [],
};

const layerZones = Object.entries(PERMITTED_IMPORTS).map(([layer, permittedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...permittedLayers].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${[layer, ...permittedLayers].join(', ')}.`,
}));

const releaseZone = {
  target: ['./index.js', './App.js', './src'],
  from: ['./dev', './test', './scripts'],
  message: 'Release code takes stand-ins as arguments and never imports them.',
};

/** The browser globals that React Native or Expo also provides. */
const DEVICE_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'Blob',
  'FormData',
  'Headers',
  'Request',
  'Response',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'fetch',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
  'structuredClone',
];

const HERMES_MESSAGE = 'Node and browsers have this feature, but Hermes is not known to.';

const unsupportedGlobals = [
  ...Object.keys(globals.browser).filter((name) => !DEVICE_GLOBALS.includes(name)),
  'Atomics',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
];

const unsupportedStaticMembers = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
};

const unsupportedMethods = [
  'difference',
  'formatRange',
  'intersection',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'isWellFormed',
  'symmetricDifference',
  'toSorted',
  'toWellFormed',
  'union',
];

const unsupportedProperties = [
  ...Object.entries(unsupportedStaticMembers).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
  ),
  ...unsupportedMethods.map((property) => ({ property, message: HERMES_MESSAGE })),
];

const COLOR_LITERAL_RULE = {
  selector: 'Literal[value=/^(#[0-9a-f]{3}|#[0-9a-f]{6}|#[0-9a-f]{8}|(rgb|hsl)a?\\(.*)$/i]',
  message: 'Take colours from src/styles/tokens.js.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    'android/',
    '**/build/',
    'dist/',
    'ios/',
    'server/',
    'src/services/generated/',
    'test-results/',
  ]),
  expoConfig,
  {
    // The import plugin cannot follow the re-exports of this package's minified build.
    settings: { 'import/ignore': ['node_modules[\\\\/]+(@?react-native|barcode-detector)'] },
    rules: {
      'import/default': 'error',
      'import/named': 'error',
      'no-const-assign': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: JEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
      'no-restricted-globals': [
        'error',
        ...[...new Set(unsupportedGlobals)].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': ['error', ...unsupportedProperties],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Use useConfirm or useSnackbar.' },
        {
          name: 'react-native-paper',
          importNames: ['MD2DarkTheme', 'MD2LightTheme', 'MD3DarkTheme', 'MD3LightTheme'],
          message: "Paper's Babel plugin cannot map it and bundles all of Paper. Use DefaultTheme.",
        },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: [...JEST_FILES, 'src/styles/**'],
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL_RULE] },
  },
  {
    files: ['**/*.config.js', 'dev/launcher.js', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: JEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
