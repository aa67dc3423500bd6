/** Published as ES modules or untranspiled source. */
const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  // Run once, by vitest.
  testPathIgnorePatterns: ['<rootDir>/plugins'],
  setupFiles: ['<rootDir>/test/native-mocks.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
});

module.exports = { projects: ['android', 'ios'].map(project), maxWorkers: 2, testTimeout: 30_000 };
