const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@zip.js',
  'fast-png',
  'iobuffer',
  'fast-check',
  'pure-rand',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

/** Screen tests (`.test.tsx`) run once for each phone platform. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
    transformIgnorePatterns,
  };
}

/** Logic tests (`.test.ts`) do not depend on the platform and run once. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,test,dev,plugins}/**/*.test.ts'],
  transform: { '\\.[cm]?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns,
};

module.exports = {
  projects: [logicProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 120_000,
  // The last launch of a test file can leave the one-second snapshot timer running.
  workerGracefulExitTimeout: 3000,
};
