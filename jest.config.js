const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/nativeModuleMocks.ts',
    '<rootDir>/test/support/server.ts',
  ],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
  ),
  clearMocks: true,
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
