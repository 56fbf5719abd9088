// Tests the validation of the phone build's environment variables.
/* global test, expect */

const { readBuildConfig } = require('./build-config');

const RELEASE = { isRelease: true };
const DEBUG = { isRelease: false };

test.each([undefined, ' ', 'api.example.org', 'http://api.example.org'])(
  'refuses a release build with API_URL = %j',
  apiUrl => {
    expect(() => readBuildConfig({ API_URL: apiUrl }, RELEASE)).toThrow(
      'A release build needs API_URL'
    );
  }
);

test('needs no variable for a debug build', () => {
  expect(readBuildConfig({}, DEBUG)).toMatchObject({
    apiUrl: null,
    mapboxToken: null,
    sentryDsn: null,
    tiles: { minZoom: expect.any(Number), maxZoom: expect.any(Number) },
  });
});

test('removes whitespace and a trailing slash from API_URL', () => {
  const env = { API_URL: ' https://example.org/api/\n' };
  expect(readBuildConfig(env, RELEASE).apiUrl).toBe('https://example.org/api');
});

test('refuses a secret Mapbox token', () => {
  expect(() => readBuildConfig({ MAPBOX_TOKEN: 'sk.abc' }, DEBUG)).toThrow(
    'MAPBOX_TOKEN must be a public token'
  );
});

test('refuses an area directory without tiles', () => {
  expect(() => readBuildConfig({ AREA_DIRECTORY: 'docs' }, DEBUG)).toThrow(
    'AREA_DIRECTORY has no tiles'
  );
});
