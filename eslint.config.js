const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'domain', 'constants', 'types'];
const ADAPTERS = ['database', 'device'];
const UNSHIPPED = ['dev', 'test', '__tests__'];
const FRAMEWORK_FREE_LAYERS = ['services', 'domain'];
const SHIPPED_FILES = [
  'index.ts',
  ...[...LAYERS, ...ADAPTERS].map((directory) => `${directory}/**/*.{ts,tsx}`),
];

function restrictImports(files, forbiddenDirectories, extraPatterns = []) {
  const patterns = [
    {
      regex: `^@/(${forbiddenDirectories.join('|')})/`,
      message: 'See the import directions in docs/architecture.md.',
    },
    { regex: '^\\.\\./', message: 'Use the @/ alias outside the current directory.' },
    ...extraPatterns,
  ];
  const paths = ['lucide-react-native', 'date-fns'].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the submodule: Metro bundles the whole barrel.',
  }));
  return {
    files: [files],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns, paths }] },
  };
}

const frameworkPattern = {
  regex: '^(react|expo|@react-|@expo|nativewind)',
  allowTypeImports: true,
  message: 'This layer has no React or Expo.',
};

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'test-results/',
      'playwright-report/',
      'database/migrations/',
      '**/nativewind-env.d.ts',
    ],
  },
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: [...SHIPPED_FILES, 'dev/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'fetch',
        'window',
        'document',
        'navigator',
        'localStorage',
        'Buffer',
        'crypto',
      ],
    },
  },
  ...LAYERS.map((layer, index) =>
    restrictImports(
      `${layer}/**/*.{ts,tsx}`,
      [...LAYERS.slice(0, index), ...ADAPTERS, ...UNSHIPPED],
      FRAMEWORK_FREE_LAYERS.includes(layer) ? [frameworkPattern] : [],
    ),
  ),
  ...ADAPTERS.map((adapter) =>
    restrictImports(`${adapter}/**/*.{ts,tsx}`, [
      ...LAYERS.slice(0, LAYERS.indexOf('services')),
      ...UNSHIPPED,
    ]),
  ),
  restrictImports('index.ts', UNSHIPPED),
]);
