// Tests the detection of development code in a release bundle.
/* global test, expect */

const { findForbiddenSources } = require('./bundle-sources');

const MOBILE_DIRECTORY = '/repository/packages/mobile';

test.each([
  `${MOBILE_DIRECTORY}/dev/index.ts`,
  `${MOBILE_DIRECTORY}/test/support/index.ts`,
  '/repository/node_modules/react-native-web/dist/index.js',
])('forbids %s', source => {
  const sources = [source];
  expect(findForbiddenSources({ sources }, MOBILE_DIRECTORY)).toEqual(sources);
});

test.each([
  `${MOBILE_DIRECTORY}/src/services/devices.ts`,
  '/repository/node_modules/react-native/src/private/dev/index.js',
])('allows %s', source => {
  const sources = [source];
  expect(findForbiddenSources({ sources }, MOBILE_DIRECTORY)).toEqual([]);
});
