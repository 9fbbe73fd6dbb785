const untranspiled = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@dr.pogodin',
  'nanoid',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/preview'],
  testMatch: ['<rootDir>/__tests__/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/fixtures/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  // The first screen test of a cold run compiles React Native.
  testTimeout: 120_000,
};
