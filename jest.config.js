// Firebase Auth cannot reach its emulator through Expo's own fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  '@notifee',
  '@rnmapbox',
  '@shopify/flash-list',
  'kdbush',
  'lucide-react-native',
  'supercluster',
  'standard-navigation',
];

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  // Firebase Auth and react-query leave timers of up to five minutes behind.
  forceExit: true,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {
        '\\.ts$': [
          'babel-jest',
          { caller: { name: 'metro', platform: 'web', isServer: true } },
        ],
      },
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/cleanUp.ts'],
    },
    {
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/__tests__/support/nativeLibraries.ts',
        '<rootDir>/__tests__/support/cleanUp.ts',
      ],
    },
  ],
};
