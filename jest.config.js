const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@?expo',
  '@bacons',
  'immer',
  'nanoid',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: ['<rootDir>/test/native/'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/matchHermes.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpTests.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@badrap/valita$': require.resolve('@badrap/valita'),
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  // The first render in a worker transforms React Native, which takes tens of seconds on two cores.
  testTimeout: 120_000,
};
