// Metro setup for an npm workspace, whose packages are in the repository root.

const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const { readBuildConfig } = require('./scripts/build-config');

const config = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../../node_modules')],
  // Babel inlines these values, so a change must invalidate Metro's cache.
  cacheVersion: JSON.stringify(
    readBuildConfig(process.env, { isRelease: false })
  ),
});

module.exports = withSentryConfig(config, {
  includeWebFeedback: false,
  includeWebReplay: false,
});
