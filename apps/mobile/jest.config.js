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

/** These touch no native module, so `npm test` runs them on one preset. */
const SAME_ON_BOTH = ['locales', 'utils', 'store', 'services/network', 'services/outbox'];
const leftOut = (platform) =>
  platform === 'ios' && process.env.TEST_ALL === 'false' ? SAME_ON_BOTH : [];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  // Vitest runs the plugins' tests.
  testPathIgnorePatterns: ['plugins', ...leftOut(platform)].map((folder) => `<rootDir>/${folder}/`),
  setupFiles: ['<rootDir>/test/native-mocks.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
});

module.exports = { projects: ['android', 'ios'].map(project), maxWorkers: 2, testTimeout: 30_000 };
