const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Ordered from top to bottom. A layer imports only from itself and from the layers below it. */
const LAYERS = [
  ['./dev', './test'],
  ['./index.ts'],
  ['./app'],
  ['./components'],
  ['./hooks'],
  ['./src/guidance', './src/watch', './src/export', './src/storage'],
  ['./src/plan'],
  ['./src/route'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist/', '**/.expo/', '**/.build/', 'ios/', 'android/', 'test-results/'] },
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './modules'],
              from: ['./dev', './test', './app', './components', './hooks'],
            },
            {
              target: ['./app', './components', './hooks'],
              from: './src/device',
              message:
                'Use the interface in src/services; the entry point injects the implementation.',
            },
          ],
        },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/{route,plan,guidance,watch,export,storage}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react)',
              message: 'Domain modules import neither React nor Expo.',
            },
          ],
        },
      ],
    },
  },
]);
