// Far from Berlin, so that code which depends on the phone's time zone fails.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@formatjs',
  '@gluestack-ui',
  '@gorhom',
  '@maplibre',
  '@reduxjs',
  '@shopify/flash-list',
  'i18n-js',
  'immer',
  'kdbush',
  'make-plural',
  'react-redux',
  'supercluster',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dev/package.json'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/test-utils/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // Jest 29 gives a worker a fixed 500 ms to exit and then warns of a leak. On a busy machine, freeing
  // the heap takes longer. On an idle one, `--maxWorkers=3` is faster.
  maxWorkers: 1,
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/**/__tests__/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/__tests__/acceptance/*.test.tsx']),
  ],
};
