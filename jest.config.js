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
    { ...commonOptions, preset: 'jest-expo/ios', testMatch: ['**/*.test.{ts,tsx}'] },
    {
      ...commonOptions,
      preset: 'jest-expo/android',
      // Plain logic is the same on both platforms, so only screens and device code run twice.
      testMatch: ['**/*.test.tsx', '**/src/device/**/*.test.ts'],
    },
  ],
};
