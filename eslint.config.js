const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** Each layer may import only those below it. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['components', 'hooks'],
  ['services'],
  ['store'],
  ['repositories'],
  ['lib'],
  ['utils', 'constants'],
];

function toDirectories(layerNames) {
  return layerNames.map((name) => `./src/${name}`);
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toDirectories(layer),
  from: toDirectories(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = defineConfig(
  { ignores: ['server/', '**/dist/', '**/.expo/', 'src/generated/', 'expo-env.d.ts', 'test-results/'] },
  expoConfig,
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}', 'index.ts'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'always'],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['./src', './index.ts'], from: ['./dev', './server', './test'] }, ...layerZones] },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>; Metro bundles all that an index exports.' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'] },
  },
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
