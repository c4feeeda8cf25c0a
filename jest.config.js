const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'react-native',
  'standard-navigation',
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev/fakeApi'],
    testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
    ],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.+)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // Metro resolves this entry to its source. The prebuilt copy does not share the mocked module.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  // The first render in a file transforms most of the app.
  testTimeout: 60_000,
};
