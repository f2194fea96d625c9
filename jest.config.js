const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['phosphor-react-native', '@formatjs'];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dist/'],
};

const appOptions = {
  ...sharedOptions,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
};

module.exports = {
  // The first renderRouter call of a worker takes 15 s or more with a cold transform cache.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['expo/internal/babel-preset'] }] },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}|expo/virtual))`],
    },
    { ...appOptions, displayName: 'ios', preset: 'jest-expo/ios', testMatch: ['**/*.test.tsx'] },
    {
      ...appOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.platform.test.tsx'],
    },
  ],
};
