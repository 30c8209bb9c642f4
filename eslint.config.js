const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const globals = require('globals');

const SHARED_LAYERS = ['domain', 'utils', 'constants'];

/** The layers that each layer may import, besides itself. See docs/architecture.md. */
const ALLOWED_IMPORTS = {
  'index.js': ['AppRoot.js', 'services'],
  'AppRoot.js': ['context'],
  app: ['hooks', 'components', 'context', 'design'],
  components: ['hooks', 'context', 'design', ...SHARED_LAYERS],
  hooks: ['context', ...SHARED_LAYERS],
  context: ['store', 'design'],
  store: ['storage', 'notifications', ...SHARED_LAYERS],
  storage: SHARED_LAYERS,
  notifications: SHARED_LAYERS,
  domain: ['utils', 'constants'],
  utils: ['constants'],
  constants: [],
  design: [],
  services: ['constants'],
};
const PRODUCT_LAYERS = Object.keys(ALLOWED_IMPORTS);
const ALL_LAYERS = [...PRODUCT_LAYERS, 'dev', 'test', 'scripts', 'e2e', '__tests__'];
const PURE_LAYERS = ['store', 'storage', 'notifications', ...SHARED_LAYERS];

const DEVICE_MODULES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-audio',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-notifications',
  'expo-sharing',
  'expo-splash-screen',
  'expo-system-ui',
  'react-native-view-shot',
];

const HERMES_RESTRICTIONS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

function toFilePatterns(layers) {
  return layers.map((layer) => (layer.endsWith('.js') ? layer : `${layer}/**/*.js`));
}

function createLayerZone([layer, allowedLayers]) {
  return {
    target: layer,
    from: ALL_LAYERS.filter((other) => other !== layer && !allowedLayers.includes(other)),
    message: `${layer} may import only: ${allowedLayers.join(', ') || 'nothing'}.`,
  };
}

function createComponentZone(directory) {
  return {
    target: `components/${directory}`,
    from: 'components',
    except: [...new Set([directory, 'ui', 'shared'])],
    message: 'Move a component that several features use to components/shared.',
  };
}

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(createLayerZone),
  ...readdirSync(`${__dirname}/components`).map(createComponentZone),
  { target: 'components/ui', from: ['hooks', 'components/shared', ...SHARED_LAYERS] },
  { target: 'components/ui', from: 'context', except: ['ThemeContext.js'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'playwright-report']),
  expoConfig,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: toFilePatterns(PRODUCT_LAYERS),
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', '__DEV__'],
      'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS],
    },
  },
  {
    files: toFilePatterns(PRODUCT_LAYERS.filter((layer) => layer !== 'services')),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'react-native', importNames: ['Alert', 'AppState', 'Linking'] }],
          patterns: [{ group: DEVICE_MODULES, message: 'Use an injected service.' }],
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[object.name="Date"][property.name="now"]',
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'CallExpression[callee.name="moment"][arguments.length=0]',
        ].map((selector) => ({ selector, message: 'Read the time from the clock service.' })),
      ],
    },
  },
  {
    files: toFilePatterns(PURE_LAYERS),
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo*'] }],
    },
  },
  {
    files: ['__tests__/**', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'e2e/**', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
