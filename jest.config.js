const ESM_PACKAGE_PREFIXES = [
  '@gorhom',
  '@material',
  '@react-native',
  '@reduxjs',
  '@sentry',
  '@shopify',
  '@expo',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/src'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native_module_fakes.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGE_PREFIXES.join('|')}))`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
      '^react-native-reanimated/mock$': 'react-native-reanimated',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [createProject('ios'), createProject('android')],
};
