const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'phosphor-react-native|@formatjs';
const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const BABEL_OPTIONS = { presets: ['expo/internal/babel-preset'] };

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dist/'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

function createPlatformProject(platform, testMatch) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { [SOURCE_FILE_PATTERN]: ['babel-jest', { ...BABEL_OPTIONS, caller }] },
  };
}

module.exports = {
  // The first renderRouter call of a worker takes 15 s or more with a cold transform cache.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { [SOURCE_FILE_PATTERN]: ['babel-jest', BABEL_OPTIONS] },
    },
    createPlatformProject('ios', ['**/*.test.tsx', '!**/*.android.test.tsx']),
    createPlatformProject('android', ['**/*.{platform,android}.test.tsx']),
  ],
};
