const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/cloud/'],
      // Looking these up in the sandbox is slow enough to show in the simulations.
      sandboxInjectedGlobals: ['Math', 'JSON', 'Object', 'Array', 'Map', 'Set', 'Number', 'String'],
      transform: { '\\.tsx?$': '@swc/jest' },
    },
    {
      ...shared,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/react-native-skia/jestSetup',
      ],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!.*(react-native|expo|standard-navigation|victory|d3-|internmap|@shopify|@sentry))',
      ],
    },
  ],
};
