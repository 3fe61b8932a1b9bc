// These packages publish ES modules or JSX, which Babel has to transform.
const TRANSFORMED_PACKAGES = [
  '@noble/hashes',
  '@notifee',
  '@op-engineering',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sentry',
  'immer',
  'lucide-react-native',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  globalSetup: '<rootDir>/test/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/globalTeardown.ts',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
  transform: {
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  // The first render in a file loads React Native, which is slow on a cold transform cache.
  testTimeout: 120_000,
};
