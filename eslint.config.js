const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** What each layer of src/ may import besides itself. */
const LAYERS = {
  kinematics: [],
  theme: [],
  domain: ['kinematics'],
  ports: ['domain'],
  data: ['ports', 'domain'],
  lib: ['ports', 'domain'],
  services: ['ports', 'domain'],
  state: ['data', 'ports', 'domain', 'kinematics'],
  components: ['theme', 'domain'],
  screens: ['state', 'components', 'domain', 'theme'],
  start: ['state', 'data', 'ports', 'components'],
};
const PLAIN_LAYERS = ['kinematics', 'domain', 'ports', 'data'];
const TESTS = ['**/__tests__/**', 'test/**'];

const zone = (target, allowed) => ({
  target,
  from: './src',
  except: allowed.map((layer) => `./${layer}`),
  message: `${target} may import only ${allowed.join(', ')}.`,
});

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'functions/lib/', 'test-results/', 'ios/', 'android/']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.lint.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: { 'import/order': ['error', { alphabetize: { order: 'asc' } }] },
  },
  {
    files: ['*.js', 'dev/*.js', 'test/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { object: 'router', property: 'push', message: 'A double tap pushes twice: use navigate.' },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...Object.entries(LAYERS).map(([layer, allowed]) =>
              zone(`./src/${layer}`, [layer, ...allowed]),
            ),
            zone('./app', ['screens', 'components', 'theme']),
            zone('./index.ts', ['start', 'lib', 'services']),
            { target: '.', from: ['./dev', './test'], message: 'Stand-ins are handed in.' },
          ],
        },
      ],
    },
  },
  {
    files: PLAIN_LAYERS.map((layer) => `src/${layer}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo|firebase|sentry|shopify|zustand)',
              message: 'This layer is plain TypeScript.',
            },
          ],
        },
      ],
    },
  },
]);
