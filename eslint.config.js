import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import imports from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { layers } from './apps/server/layers.js';

const APPS = ['mobile', 'admin', 'server'];
/** The phone app's folders, top first. A folder imports only from its own level and below. */
const LEVELS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['services', 'store'],
  ['utils'],
  ['constants'],
];
const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/{test,__tests__,__mocks__}/**', 'e2e/**'];

const FEATURES = 'apps/server/src/features';
const features = Object.values(layers).flat();
const unplaced = readdirSync(`${import.meta.dirname}/${FEATURES}`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && !features.includes(entry.name))
  .map(({ name }) => name);
if (unplaced.length > 0)
  throw new Error(`Give ${unplaced.join(', ')} a place in apps/server/layers.js`);

const inApp = (folders) => folders.map((folder) => `apps/mobile/${folder}`);
const zones = [
  { target: 'packages', from: 'apps', message: 'Shared code imports no app.' },
  ...APPS.map((app) => ({
    target: `apps/${app}`,
    from: APPS.filter((other) => other !== app).map((other) => `apps/${other}`),
    message: 'Apps share code through @water/core only.',
  })),
  ...LEVELS.slice(1).map((folders, index) => ({
    target: inApp(folders),
    from: inApp(LEVELS.slice(0, index + 1).flat()),
    message: 'The app’s folders import downwards only.',
  })),
  {
    target: 'apps/server/src/platform',
    from: 'apps/server/src',
    except: ['./platform'],
    message: 'The platform knows no feature.',
  },
  ...features.map((feature, index) => ({
    target: `${FEATURES}/${feature}`,
    from: 'apps/server/src',
    except: ['./platform', ...features.slice(0, index + 1).map((lower) => `./features/${lower}`)],
    message: `${feature} may import only the features before it in apps/server/layers.js.`,
  })),
];

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.data,test-results,playwright-report}/',
    'apps/mobile/{android,ios,expo-env.d.ts}',
  ]),
  { files: ['apps/mobile/**/*.{js,ts,tsx}'], extends: [expo] },
  {
    files: ['apps/admin/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    plugins: { import: imports.flatConfigs.recommended.plugins.import },
    settings: {
      'import/extensions': ['.ts', '.tsx', '.js'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: { project: `${import.meta.dirname}/apps/mobile/tsconfig.json` },
      },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // Slow, and the compiler checks the same.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true, ignoreUsingDeclarations: true },
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // jest's mock factories cannot import, and Playwright's fixtures must destructure.
      '@typescript-eslint/no-require-imports': 'off',
      'import/no-restricted-paths': 'off',
    },
  },
);
