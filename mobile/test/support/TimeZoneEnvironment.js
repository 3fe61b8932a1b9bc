const { env } = require('node:process');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test sees only a copy of `process.env`, so it changes the real `TZ` through the global `setProcessTimeZone`. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setProcessTimeZone = timeZone => {
      env.TZ = timeZone;
    };
  }

  async teardown() {
    env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
