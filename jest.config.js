const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(bench|build|dist|android|ios)/'],
};

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/__tests__/**/*.test.ts'],
  setupFiles: ['<rootDir>/tests/setup/mockAsyncStorage.js'],
};

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedOptions,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/tests/setup/environment.js',
    resolver: '<rootDir>/tests/setup/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/tests/setup/mockAsyncStorage.js',
      '<rootDir>/tests/setup/mockNativeModules.js',
    ],
    // Metro bundles these sources. The package's CommonJS build has no worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/react-native-skia))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const SCREEN_TESTS = '<rootDir>/tests/screens/**/*.test.ts?(x)';
/** Tests of hooks, components and native adapters need React Native, and one platform is enough. */
const REACT_NATIVE_UNIT_TESTS = '<rootDir>/**/__tests__/**/*.test.tsx';

module.exports = {
  projects: [
    nodeProject,
    createPlatformProject('ios', [SCREEN_TESTS, REACT_NATIVE_UNIT_TESTS]),
    createPlatformProject('android', [SCREEN_TESTS]),
  ],
  // With a cold transform cache, the first screen test of a file compiles the whole app.
  testTimeout: 120_000,
};
