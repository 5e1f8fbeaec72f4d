import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const PRODUCTION_FILES = ['{apps,packages}/*/src/**/*.{ts,tsx}', 'apps/mobile/index.ts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const TOOLING_DIRECTORIES = [
  'dev',
  'e2e',
  'benchmarks',
  'apps/mobile/test',
  'apps/server/test',
  'packages/core/test',
];

/** A directory of apps/mobile/src may import only the ones that follow it here. */
const MOBILE_LAYERS = ['screens', 'features', 'stores', 'services'];

/** Makes it an error for a file under `target` to import one under any of `sources`. */
function forbidImports(target, sources) {
  return sources.map((from) => ({ target, from, message: `${target} must not import ${from}.` }));
}

function forbidMobileImports(target, sources) {
  const resolvePath = (directory) => `apps/mobile/src/${directory}`;
  return forbidImports(resolvePath(target), sources.map(resolvePath));
}

function createBoundaryRule(zones) {
  return ['error', { basePath: import.meta.dirname, zones }];
}

const workspaceZones = [
  ...forbidImports('apps/mobile', ['apps/server']),
  ...forbidImports('apps/server', ['apps/mobile']),
  ...forbidImports('packages', ['apps']),
];

const productionZones = [
  ...['apps', 'packages'].flatMap((target) => forbidImports(target, TOOLING_DIRECTORIES)),
  ...MOBILE_LAYERS.flatMap((layer, index) =>
    forbidMobileImports(layer, MOBILE_LAYERS.slice(0, index)),
  ),
  ...['stores', 'services'].flatMap((layer) =>
    forbidMobileImports(layer, ['navigation', 'components', 'hooks']),
  ),
  ...['components', 'theme', 'locales'].flatMap((layer) =>
    forbidMobileImports(layer, ['navigation', 'screens', 'features', 'stores']),
  ),
  ...forbidMobileImports('hooks', ['screens', 'features']),
];

export default defineConfig(
  globalIgnores(['**/{dist,.expo,coverage,test-results}/', 'apps/mobile/{android,ios}/']),
  expoConfig,
  {
    settings: {
      'import/ignore': ['node_modules'],
      // Resolves a workspace imported by package name to its directory, which the zones match.
      'import/resolver': { node: { preserveSymlinks: false } },
    },
    rules: {
      // Slow, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': createBoundaryRule(workspaceZones),
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: TEST_FILES,
    // A `jest.mock` factory is hoisted above the imports, so it loads modules with `require`.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': createBoundaryRule([...workspaceZones, ...productionZones]),
    },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
      'no-restricted-globals': ['error', 'console', 'fetch', 'process', 'setTimeout'],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
);
