const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['uuid', 'whisper.rn', '@shopify/flash-list', 'mediabunny', '@kayahr/text-encoding'];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  // The first render of a cold run transforms React Native's lazily loaded modules inside the test.
  testTimeout: 120_000,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^mediabunny$': require.resolve('mediabunny'),
  },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
};
