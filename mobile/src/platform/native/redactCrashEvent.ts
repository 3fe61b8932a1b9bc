import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const BUNDLE_FILE_NAMES = [
  'app:///main.jsbundle',
  'app:///index.android.bundle',
];
const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception|Rejection)$/;

function redactFrames(frames: StackFrame[]): StackFrame[] {
  // The stack parser can mistake a line of a multi-line message for a frame.
  return frames
    .filter(frame => BUNDLE_FILE_NAMES.includes(frame.filename ?? ''))
    .map(frame => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

function redactException(exception: Exception): Exception {
  const { type = '', mechanism, stacktrace } = exception;
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    // A message can quote a note, a name or a phone number.
    value: '[redacted]',
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: { frames: redactFrames(stacktrace?.frames ?? []) },
  };
}

/** Copies an allow-list of fields, so that a field added by a later SDK version is not sent. */
export function redactCrashEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: { operation: event.tags?.operation },
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { model: device?.model },
    },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}
