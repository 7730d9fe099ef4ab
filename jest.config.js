const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(bench|build|dist|dev/dist|android|ios)/'],
};

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/__tests__/**/*.test.ts'],
  setupFiles: ['<rootDir>/tests/setup/mockAsyncStorage.js'],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    preset: `jest-expo/${platform}`,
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

/** Tests of hooks, components and native adapters need React Native, and one platform is enough. */
const reactNativeProject = {
  ...createPlatformProject('ios'),
  displayName: 'react-native',
  testMatch: ['<rootDir>/**/__tests__/**/*.test.tsx'],
};

const screenProjects = ['ios', 'android'].map((platform) => ({
  ...createPlatformProject(platform),
  displayName: platform,
  testMatch: ['<rootDir>/tests/screens/**/*.test.ts?(x)'],
  globalSetup: '<rootDir>/tests/setup/globalSetup.js',
}));

module.exports = {
  projects: [nodeProject, reactNativeProject, ...screenProjects],
  // With a cold transform cache, the first screen test of a file compiles the whole app.
  testTimeout: 120_000,
};
