module.exports = {
  rootDir: '..',
  testMatch: ['<rootDir>/__tests__/server/*.test.ts'],
  globalSetup: '<rootDir>/__tests__/server/support/checkPostgres.ts',
  testTimeout: 60_000,
};
