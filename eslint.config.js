const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A feature may import only the features before it, so features cannot form a cycle.
const FEATURE_ORDER = [
  'auth',
  'profile',
  'workspaces',
  'uploads',
  'documents',
  'requests',
  'messages',
  'capture',
  'notifications',
  'settings',
  'home',
];
const BASE_DIRECTORIES = ['shared', 'api', 'device', 'theme', 'i18n'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const importZones = [
  { target: ['./app', './src', './index.ts'], from: ['./dev', './test', './e2e'] },
  { target: './src/features', from: './src/providers' },
  {
    target: BASE_DIRECTORIES.map((name) => `./src/${name}`),
    from: ['./src/features', './src/providers'],
  },
  ...FEATURE_ORDER.slice(0, -1).map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: FEATURE_ORDER.slice(index + 1).map((name) => `./src/features/${name}`),
  })),
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', '**/expo-env.d.ts', 'src/api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc reports these faults, and the rules parse every imported package to find them.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['app/**', 'src/**', 'index.ts'],
    ignores: [...TEST_FILES, 'src/shared/ui/Text.tsx'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
          name,
          message: 'Import the subpath: Metro bundles everything that an index file exports.',
        })),
        ...['zod', 'zod/mini'].map((name) => ({
          name,
          message: 'Import zod/v3: the other entry points add 400 kB to each bundle.',
        })),
        {
          name: 'react-native',
          importNames: ['Text', 'Button', 'Alert', 'Modal'],
          message: 'Use the component in src/shared.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
]);
