const DEVICE_LIBRARIES = [
  '@react-native-community/netinfo',
  'expo-crypto',
  'expo-file-system',
  'expo-keep-awake',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-track-player',
  'react-native-webview',
];
const DEVICE_MESSAGE = 'Use the adapter from `services.platform`.';

// From the top of the dependency order to the bottom. A layer imports only from itself and later layers.
const LAYERS = [
  ['screens', 'overlays', 'navigation'],
  ['hooks', 'components', 'theme'],
  ['services'],
  ['auth', 'playback', 'sync'],
  ['api', 'storage'],
  ['utils', 'strings'],
];

const DEV_PATTERN = {
  group: ['**/dev/**', '**/__tests__/**'],
  message: 'Release code must not import development code.',
};

/** `sourceRoot` is the relative path from the linted files to src/. */
function buildImportRule(sourceRoot, forbiddenDirectories) {
  return [
    'error',
    {
      paths: [
        ...DEVICE_LIBRARIES.map(name => ({ name, message: DEVICE_MESSAGE })),
        {
          name: 'react-native',
          importNames: ['AppState', 'BackHandler', 'Linking', 'Share'],
          message: DEVICE_MESSAGE,
        },
      ],
      patterns: [
        DEV_PATTERN,
        {
          group: [
            ...['platform', ...forbiddenDirectories].map(
              directory => `${sourceRoot}/${directory}/*`,
            ),
            '!**/navigation/navigationRef',
          ],
          message:
            'Imports point one way: screens, components, services, then api and storage.',
        },
      ],
    },
  ];
}

function buildLayerOverrides(directories, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  return [
    ['*', '..'],
    ['*/*', '../..'],
  ].map(([filePattern, sourceRoot]) => ({
    files: directories.map(directory => `src/${directory}/${filePattern}`),
    rules: {
      'no-restricted-imports': buildImportRule(sourceRoot, higherDirectories),
    },
  }));
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android/',
    'ios/',
    'dist/',
    'coverage/',
    'playwright-report/',
    'test-results/',
    'src/api/schema.d.ts',
  ],
  env: { es2022: true },
  overrides: [
    { files: ['server/manjira/console/static/**'], env: { browser: true } },
    {
      files: ['src/**'],
      rules: {
        'no-restricted-imports': buildImportRule('.', []),
        'no-restricted-globals': ['error', 'document', 'window', 'navigator'],
      },
    },
    ...LAYERS.flatMap(buildLayerOverrides),
    {
      files: ['index.js', 'src/platform/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: [DEV_PATTERN] }],
      },
    },
    {
      files: ['__tests__/**/*.{js,jsx}'],
      env: { jest: true, node: true },
      rules: { 'react-native/no-inline-styles': 'off' },
    },
    {
      files: ['dev/**/*.{js,jsx}', 'e2e/**/*.js', 'bench/**/*.js'],
      env: { browser: true, node: true },
    },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest' },
      env: { browser: true, node: true },
    },
    { files: ['scripts/**/*.js', '*.config.js'], env: { node: true } },
  ],
};
