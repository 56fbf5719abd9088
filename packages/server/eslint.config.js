// Lint rules for the server, including the import order of its modules.
import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

// A directory of src/ imports only from its own group and from earlier ones.
const MODULE_GROUPS = [
  ['common', 'config', 'logging'],
  ['database', 'jobs', 'area', 'mail', 'dispatch-client', 'processor-client'],
  [
    'users',
    'places',
    'routing',
    'saved-places',
    'devices',
    'offers',
    'payments',
  ],
  ['auth', 'rides'],
  ['dispatch-webhooks', 'ride-stream', 'account', 'reconciliation', 'health'],
  ['area-import'],
];

function restrictImports(forbiddenDirectories) {
  const directories = [...forbiddenDirectories, 'dev', 'test', 'benchmark'];
  const restrictions = {
    paths: [
      {
        name: '@nestjs/common',
        importNames: ['forwardRef'],
        message: 'Modules must not form a cycle.',
      },
    ],
    patterns: [
      {
        regex: `^(\\.\\./)+(${directories.join('|')})/`,
        message: 'src/ imports only earlier MODULE_GROUPS, and no tooling.',
      },
    ],
  };
  return { 'no-restricted-imports': ['error', restrictions] };
}

export default defineConfig(
  globalIgnores(['dist/', 'coverage/']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: restrictImports([]),
  },
  MODULE_GROUPS.map((group, groupIndex) => ({
    files: group.map(directory => `src/${directory}/**/*.ts`),
    ignores: ['**/*.test.ts'],
    rules: restrictImports(MODULE_GROUPS.slice(groupIndex + 1).flat()),
  })),
  {
    files: ['test/**', '**/*.test.ts', '**/*.{js,mjs}'],
    extends: [typescriptEslint.configs.disableTypeChecked],
  }
);
