const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@scure',
  'react-error-boundary',
  'uuid',
];

const commonConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|build)/'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...commonConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
    },
    {
      ...commonConfig,
      displayName: 'components',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpComponentTests.ts'],
      testMatch: ['**/*.test.tsx'],
    },
  ],
};
