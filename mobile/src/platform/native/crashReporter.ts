import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from '../device';
import { redactCrashEvent } from './redactCrashEvent';

export function createCrashReporter(dsn: string | null): CrashReporter {
  if (dsn === null) {
    return { reportError: () => {} };
  }

  init({
    dsn,
    beforeSend: redactCrashEvent,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    // Events created by the native SDKs bypass beforeSend, and a native exception's message can quote user text.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableAutoSessionTracking: false,
  });

  return {
    reportError(error, operation) {
      captureException(error, { tags: { operation } });
    },
  };
}
