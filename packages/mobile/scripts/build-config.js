// Reads the phone build's configuration from environment variables.

const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

function readVariable(env, name) {
  return env[name]?.trim() || null;
}

function readApiUrl(env, isRelease) {
  const apiUrl = readVariable(env, 'API_URL');
  if (!apiUrl && !isRelease) {
    return null;
  }
  const protocols = isRelease ? ['https:'] : ['http:', 'https:'];
  if (!URL.canParse(apiUrl) || !protocols.includes(new URL(apiUrl).protocol)) {
    const requirement = isRelease
      ? 'A release build needs API_URL, the https:// address of the server'
      : 'API_URL must be an http:// or https:// address';
    throw new Error(
      `${requirement}, but it is ${apiUrl ? `"${apiUrl}"` : 'not set'}. See docs/phone-builds.md.`
    );
  }
  return new URL(apiUrl).href.replace(/\/+$/, '');
}

function readMapboxToken(env) {
  const token = readVariable(env, 'MAPBOX_TOKEN');
  if (token && !token.startsWith('pk.')) {
    throw new Error(
      'MAPBOX_TOKEN must be a public token ("pk.…"), because anyone can read it from the app.'
    );
  }
  return token;
}

function readTileManifest(env) {
  const manifestPath = path.resolve(
    REPOSITORY_ROOT,
    readVariable(env, 'AREA_DIRECTORY') ?? 'areas/demo',
    'tiles/manifest.json'
  );
  if (!existsSync(manifestPath)) {
    throw new Error(
      `AREA_DIRECTORY has no tiles: ${manifestPath} is missing. Run: npm run area:build -- INPUT OUTPUT`
    );
  }
  return JSON.parse(readFileSync(manifestPath, 'utf8'));
}

/** Returns the `BuildConfig` that src/native/buildConfig.ts describes. */
function readBuildConfig(env, { isRelease }) {
  return {
    apiUrl: readApiUrl(env, isRelease),
    mapboxToken: readMapboxToken(env),
    sentryDsn: readVariable(env, 'SENTRY_DSN'),
    tiles: readTileManifest(env),
  };
}

module.exports = { readBuildConfig };
