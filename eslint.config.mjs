// Lint rules for everything but the server, which has its own.

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE = 'packages/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'packages/mobile/test/**', 'e2e/**'];

const devImports = {
  group: ['**/dev/**', '**/test/**', 'react-native-web', 'react-dom'],
  message: 'Production source must not import development code.',
};
const nativeLibraryImports = {
  group: [
    '**/native/*',
    '!@react-navigation/native/*',
    '@notifee/*',
    '@react-native-community/*',
    '@realm/*',
    '@sentry/*',
    'react-native-device-info',
    'react-native-encrypted-storage',
    'react-native-localize',
    'react-native-maps',
    'react-native-share',
    'realm',
  ],
  message: 'Only src/native imports this; use the platform interface.',
};
const serviceImports = {
  regex: '/services/(?!types$|errors$)',
  message: 'Screens and components reach services through hooks.',
};
const largeImports = [
  {
    name: 'zod',
    message: 'Import zod/v3; the root entry adds 0.4 MB to the bundle.',
  },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import icons one by one from lucide-react-native/icons/.',
  },
  {
    name: 'moment-timezone',
    message: 'Use helpers/formatter, which loads the ten-year data build.',
  },
];

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { paths: largeImports, patterns }],
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/build/',
    'areas/',
    'packages/server/',
    'packages/mobile/{android,ios}/',
    `${SOURCE}/services/schema.d.ts`,
    'playwright-report/',
    'screenshots/',
    'test-results/',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/mobile/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: [`${SOURCE}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...restrictImports(devImports, nativeLibraryImports),
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window'],
      // Browsers have these, so the preview would hide that phones do not.
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        {
          object: 'AbortSignal',
          property: 'timeout',
          message: 'React Native lacks it.',
        },
      ],
    },
  },
  {
    files: [`${SOURCE}/{screens,components}/**`],
    ignores: TEST_FILES,
    rules: restrictImports(devImports, nativeLibraryImports, serviceImports),
  },
  {
    files: [`${SOURCE}/native/**`],
    ignores: TEST_FILES,
    rules: restrictImports(devImports),
  },
  {
    // React Navigation is typed by extending a global namespace.
    files: [`${SOURCE}/navigation/types.ts`],
    rules: {
      '@typescript-eslint/no-namespace': 'off',
      '@typescript-eslint/no-empty-object-type': 'off',
    },
  }
);
