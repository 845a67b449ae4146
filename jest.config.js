// A zone with daylight saving and a large UTC offset exposes code that confuses local and UTC dates.
process.env.TZ = 'America/Los_Angeles';

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dev/package.json'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupJest.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiledPackages.join('|')}))`],
  testTimeout: 120_000,
};
