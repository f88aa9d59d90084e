import { defineConfig, globalIgnores } from 'eslint/config'
import expoConfig from 'eslint-config-expo/flat.js'
import prettierConfig from 'eslint-config-prettier'
import simpleImportSort from 'eslint-plugin-simple-import-sort'
import typescriptEslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**']

/** The directories of src/, top first. A layer imports only from the layers below it. */
const LAYERS = [
  ['pages'],
  ['components'],
  ['ui', 'theme'],
  ['api'],
  ['store'],
  ['core'],
  ['adapters'],
]

const ROOT_IMPORTS = [
  {
    name: 'phosphor-react-native',
    allowTypeImports: true,
    message: 'Import phosphor-react-native/src/icons/<Name>; the root bundles every icon.',
  },
  { name: 'date-fns', allowTypeImports: true, message: 'Import date-fns/<function>.' },
  { name: 'date-fns/locale', allowTypeImports: true, message: 'Import date-fns/locale/<code>.' },
]

const DEVELOPMENT_IMPORTS = {
  regex: '^(@|([.][.]?/)+)(dev|e2e)(/|$)',
  message: 'Production code must not import from dev/ or e2e/.',
}

const PLATFORM_ADAPTER_IMPORTS = {
  regex: '^@/adapters/(native|browser)(/|$)',
  message: 'Only entry points choose adapters. Call useAdapters().',
}

function restrictImports(patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { paths: ROOT_IMPORTS, patterns }],
  }
}

const layerConfigs = LAYERS.map((directories, index) => ({
  files: directories.map((directory) => `src/${directory}/**`),
  ignores: TEST_FILES,
  rules: restrictImports([
    DEVELOPMENT_IMPORTS,
    PLATFORM_ADAPTER_IMPORTS,
    {
      regex: `^(@/|(\\.\\./)+)(${['App', 'routes', ...LAYERS.slice(0, index).flat()].join('|')})(/|$)`,
      message: `Imports go down this list, never up: ${LAYERS.flat().join(', ')}.`,
    },
  ]),
}))

export default defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '.venv/',
    'android/',
    'dev/public/',
    'ios/',
    'playwright-report/',
    'server/target/',
    'src/api/schema.d.ts',
    'test-results/',
  ]),
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      // tsc checks these, and each of them parses the imported packages again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [{ rules: typescriptEslint.configs.recommended.at(-1).rules }],
    rules: {
      ...restrictImports([]),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-console': 'error',
    },
  },
  {
    files: ['index*.tsx', 'src/*.{ts,tsx}', 'src/routes/**'],
    ignores: TEST_FILES,
    rules: restrictImports([DEVELOPMENT_IMPORTS]),
  },
  ...layerConfigs,
  {
    files: ['src/{pages,components,ui}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.object.name='api']",
          message: 'Requests belong in a module of src/api.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    files: ['**/*.config.js', 'scripts/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
])
