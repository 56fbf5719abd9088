// Jest runs every test as iOS, and `*.platform.test.*` also as Android.

const preset = require('@react-native/jest-preset');

// These packages publish only ES modules, TypeScript or Flow.
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@mapbox',
  '@notifee',
  '@sentry',
  'lucide-react-native',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    roots: ['src', 'dev', 'test'].map(name => `<rootDir>/${name}`),
    testMatch,
    clearMocks: true,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      '\\.(m?js|tsx?)$': ['babel-jest', { caller: { platform } }],
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpTests.js'],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['**/*.platform.test.{ts,tsx}']),
    {
      displayName: 'scripts',
      roots: ['<rootDir>/scripts'],
      testMatch: ['**/*.test.{js,mjs,ts}'],
      transform: { '\\.(m?js|m?ts)$': 'babel-jest' },
    },
  ],
  // Includes transforming the app's modules when Jest's cache is empty.
  testTimeout: 60_000,
  // The default leaves one core unused, which is half of a small machine.
  maxWorkers: '100%',
};
