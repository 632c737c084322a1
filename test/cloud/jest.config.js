const { projects, testTimeout } = require('../../jest.config');

const { moduleNameMapper, transform } = projects.find(({ displayName }) => displayName === 'logic');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/cloud'],
  globalSetup: '<rootDir>/test/cloud/setUp.ts',
  globalTeardown: '<rootDir>/test/cloud/tearDown.ts',
  moduleNameMapper,
  // The adapters run on the builds of the Firebase SDK that a phone gets.
  testEnvironmentOptions: { customExportConditions: ['react-native', 'browser'] },
  transform: { ...transform, '\\.(esm\\.js|mjs)$': '@swc/jest' },
  transformIgnorePatterns: [],
  testTimeout: 3 * testTimeout,
};
