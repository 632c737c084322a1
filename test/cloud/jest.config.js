const { projects, testTimeout } = require('../../jest.config');

const { moduleNameMapper, transform } = projects.find(({ displayName }) => displayName === 'logic');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/cloud'],
  globalSetup: '<rootDir>/test/cloud/setUp.ts',
  globalTeardown: '<rootDir>/test/cloud/tearDown.ts',
  moduleNameMapper,
  transform,
  testTimeout: 3 * testTimeout,
};
