const expoPreset = require('jest-expo/jest-preset');

const ESM_PACKAGES = 'flatbush|flatqueue|p-limit|yocto-queue|encoding-sniffer|@exodus/bytes';
const [nodeModulesPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [
    nodeModulesPattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
    ...otherIgnorePatterns,
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transform: { '\\.[cm]?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      // Global lookups through Jest's VM context are slow, and the geometry calls Math in hot loops.
      sandboxInjectedGlobals: ['Math'],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
    },
  ],
};
