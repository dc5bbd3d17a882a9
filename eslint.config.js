const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TOOLING_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'Application source must not import dev/, test/ or bench/.',
};
const PLATFORM_IMPORTS = {
  regex:
    '^(react|expo|@expo|@react|@tanstack|nativewind|zustand)|/(components|hooks|design-system|navigation)/|/files/(android|ios|browser)/',
  message: 'Pure modules must not import UI or platform code.',
};
const FEATURE_IMPORTS = {
  regex: '^(@|\\.\\.)/(rename|history|presets|settings|home)/',
  message: 'Shared modules must not import a feature.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', '**/.expo', 'test-results']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.js', 'test/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  restrictImports(['src/**', 'App.tsx', 'index.ts'], [TOOLING_IMPORTS]),
  restrictImports(
    ['src/{components,design-system,files,lib}/**'],
    [TOOLING_IMPORTS, FEATURE_IMPORTS],
  ),
  restrictImports(
    ['src/rename/domain/**'],
    [TOOLING_IMPORTS, PLATFORM_IMPORTS],
  ),
  restrictImports(
    ['src/dates/**'],
    [TOOLING_IMPORTS, PLATFORM_IMPORTS, FEATURE_IMPORTS],
  ),
  {
    files: ['src/dates/**', 'src/rename/domain/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator'],
    },
  },
]);
