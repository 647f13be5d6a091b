import javascript from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

/** A layer may import only the layers after it. */
const LAYERS = [['plugins', 'workers', 'commands'], ['modules'], ['authorization'], ['utils'], ['db', 'adapters']];
const SHARED_MODULES = ['files', 'plans', 'notifications', 'members'];

const getPaths = (names) => names.map((name) => `./src/${name}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: getPaths(layer),
    from: getPaths(LAYERS.slice(0, index + 1).flat()),
  })),
  {
    target: SHARED_MODULES.map((name) => `./src/modules/${name}`),
    from: './src/modules',
    except: SHARED_MODULES.map((name) => `./${name}`),
    message: 'A shared module must not import a feature module.',
  },
  { target: './src', from: ['./dev', './test', './training', './evaluation', './benchmarks'] },
];

export default defineConfig(
  { ignores: ['dist', '.data'] },
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } },
    settings: { ...importPlugin.flatConfigs.typescript.settings, 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  {
    files: ['{src,dev,training,evaluation,benchmarks}/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          allowForKnownSafePromises: [
            { from: 'package', package: 'fastify', name: ['FastifyInstance', 'FastifyReply'] },
          ],
        },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Drizzle and Zod builders have inferred types that are impractical to write out.
    files: ['src/db/schema/*.ts', 'src/utils/pagination.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
