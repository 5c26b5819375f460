// Firebase Auth cannot reach its emulator through Expo's own fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  '@exodus',
  '@notifee',
  '@rnmapbox',
  'kdbush',
  'lucide-react-native',
  'saxen',
  'supercluster',
  'standard-navigation',
];

/** One fills the emulators. The other checks the queries of all the tests before it. */
const RUN_ALONE = [
  '<rootDir>/__tests__/functions/crowd.test.ts',
  '<rootDir>/__tests__/rules/indexes.test.ts',
];

const ON_NODE = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      { caller: { name: 'metro', platform: 'web', isServer: true } },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!saxen|@exodus)'],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/cleanUp.ts',
    '<rootDir>/__tests__/support/seeding.ts',
  ],
};

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  testSequencer: '<rootDir>/__tests__/support/aloneLast.js',
  // Firebase Auth and react-query leave timers of up to five minutes behind.
  forceExit: true,
  projects: [
    {
      ...ON_NODE,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', ...RUN_ALONE],
    },
    {
      ...ON_NODE,
      displayName: 'alone',
      testMatch: RUN_ALONE,
      runner: '<rootDir>/__tests__/support/aloneRunner.js',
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
        '<rootDir>/__tests__/support/seeding.ts',
      ],
    },
  ],
};
