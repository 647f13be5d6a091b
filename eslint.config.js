const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A layer may import only the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['queries'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['constants', 'types', 'utils'],
];

const getPaths = (names) => names.map((name) => `./src/${name}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: getPaths(layer),
    from: getPaths(LAYERS.slice(0, index + 1).flat()),
  })),
  ...readdirSync(path.join(__dirname, 'src/screens')).map((area) => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [`./${area}`],
    message: 'Screen areas do not import each other. Move the shared part to src/components.',
  })),
  { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './server', './test', './e2e'] },
  { target: './dev', from: './server' },
];

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'src/services/generated', 'test-results'] },
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The TypeScript compiler already checks imports; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles', 'createInputStyles'] },
      ],
    },
  },
  {
    files: ['src/{screens,components,navigation}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/services/api'], importNames: ['api'], message: 'Reach the server through src/queries.' },
          ],
        },
      ],
    },
  },
);
