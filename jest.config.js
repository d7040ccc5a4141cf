const NODE_TEST_DIRECTORIES = ['services', 'utils'];

// services/ and utils/ import no platform module, so they run once, on Node.
const nodeProject = {
  displayName: 'Node',
  testEnvironment: 'node',
  testMatch: NODE_TEST_DIRECTORIES.map(
    name => `<rootDir>/test/${name}/**/*.test.js`,
  ),
};

function createPlatformProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/**/*.test.js',
      `<rootDir>/test/**/*.test.${platform}.js`,
    ],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map(
      name => `<rootDir>/test/${name}/`,
    ),
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      // The browser build leaves response.data undefined under Jest.
      '^axios$': require.resolve('axios'),
      // The CommonJS build logs a worklet error.
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$':
        '$1/src/components/$2',
    },
    setupFiles: [
      '@testing-library/react-native/dont-cleanup-after-each',
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['./test/support/app/setup.js'],
  };
}

module.exports = {
  projects: [nodeProject, ...['ios', 'android'].map(createPlatformProject)],
  // The first render of the app transforms every module when the cache is cold.
  testTimeout: 120_000,
};
