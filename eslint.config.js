const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TOOLING = ['./dev', './test', './scripts'];
const APP_SHELL = ['./src/navigation', './src/platform', './src/App.tsx', './widgets', './modules'];
const TEST_FILES = ['**/__tests__/**'];

/** Each directory, with the directories that it must not import from. */
const FORBIDDEN_IMPORTS = {
  './src': ['./server', ...TOOLING],
  './src/core': ['./src/data', './src/domain', './src/presentation', ...APP_SHELL],
  './src/data': ['./src/domain', './src/presentation', ...APP_SHELL],
  './src/domain': ['./src/presentation', ...APP_SHELL],
  './src/presentation': APP_SHELL,
  './src/navigation': ['./src/platform', './src/App.tsx', './widgets', './modules'],
  './src/App.tsx': ['./src/platform', './widgets', './modules'],
  './index.ts': ['./server', ...TOOLING],
  './widgets': ['./src/presentation', './src/navigation', './server', ...TOOLING],
  './server': ['./src/data', './src/domain', './src/presentation', ...APP_SHELL, ...TOOLING],
};

function forbidPackages(group, message) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [{ regex: `^(${group.join('|')})`, message, allowTypeImports: true }] },
    ],
  };
}

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', 'build/', '**/.expo/', '**/generated/'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Tamagui and React Navigation take the app's types through an empty interface that extends them.
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      // A `require` inside a function keeps a large module out of start-up.
      '@typescript-eslint/no-require-imports': 'off',
      // tsc reports the same faults, and these rules parse every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  {
    files: ['src/core/**/*.ts', 'src/data/**/*.ts', 'src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: forbidPackages(
      ['react', 'expo', '@expo', '@react', '@reduxjs', 'tamagui', 'node:'],
      'core, data and domain run without React, the store or platform modules; use AppDependencies.',
    ),
  },
]);
