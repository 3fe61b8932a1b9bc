const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const {
  assertReleaseApiUrl,
  BUILD_SETTING_NAMES,
} = require('./scripts/buildSettings');

const defaultConfig = getDefaultConfig(__dirname);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Metro's transform cache ignores the environment, and would serve the previous build's settings.
  cacheVersion: JSON.stringify(
    BUILD_SETTING_NAMES.map(name => process.env[name]),
  ),
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertReleaseApiUrl(process.env.FONDLY_API_URL);
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
};

module.exports = withSentryConfig(mergeConfig(defaultConfig, config), {
  includeWebReplay: false,
  includeWebFeedback: false,
});
