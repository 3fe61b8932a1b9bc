const { BUILD_SETTING_NAMES } = require('./scripts/buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'transform-inline-environment-variables',
      { include: BUILD_SETTING_NAMES },
    ],
    'react-native-worklets/plugin',
  ],
};
