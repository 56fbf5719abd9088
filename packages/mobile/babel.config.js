// Babel setup for Metro and Jest.

const { readBuildConfig } = require('./scripts/build-config');

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  const isRelease = api.env('production');
  const constants = isMetro
    ? { BUILD_CONFIG: readBuildConfig(process.env, { isRelease }) }
    : {};

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-define', constants],
      // Libraries use `export * as name`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // Must stay last.
      'react-native-worklets/plugin',
    ],
  };
};
