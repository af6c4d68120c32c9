const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
  'uuid',
];

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};

module.exports = {
  // The first screen test in a file also transforms and loads every route.
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.{ts,tsx}'],
    },
    {
      ...commonOptions,
      displayName: 'android-device',
      preset: 'jest-expo/android',
      testMatch: ['**/src/device/**/*.test.{ts,tsx}'],
    },
    {
      ...commonOptions,
      displayName: 'android-screens',
      preset: 'jest-expo/android',
      testMatch: ['**/src/features/**/*.test.tsx'],
    },
  ],
};
