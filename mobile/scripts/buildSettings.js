/** The environment variables that Babel inlines into src/config.ts. */
const BUILD_SETTING_NAMES = ['FONDLY_API_URL', 'FONDLY_SENTRY_DSN'];

function assertReleaseApiUrl(apiUrl) {
  if (!/^https:\/\/\S+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `FONDLY_API_URL must be an https:// URL in a release build, received ${JSON.stringify(apiUrl)}`,
    );
  }
}

module.exports = { BUILD_SETTING_NAMES, assertReleaseApiUrl };
