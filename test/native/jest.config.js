module.exports = {
  testEnvironment: 'node',
  transform: {},
  globalSetup: './support/globalSetup.js',
  globalTeardown: './support/globalTeardown.js',
  // Exporting both bundles with an empty Metro cache takes minutes on two cores.
  testTimeout: 600_000,
};
