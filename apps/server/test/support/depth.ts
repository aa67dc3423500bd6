/** Set by `npm test -- --all`, as in CI: both databases, both phone presets and every screen state. */
export const TEST_ALL = process.env.TEST_ALL === 'true';
