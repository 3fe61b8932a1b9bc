// Babel replaces these variables with their values when Metro builds the bundle.
declare const process: {
  env: { FONDLY_API_URL?: string; FONDLY_SENTRY_DSN?: string };
};

/** Only a debug build can use the default: metro.config.js refuses a release bundle without an HTTPS URL. */
export const API_URL = (
  process.env.FONDLY_API_URL || 'http://localhost:3000'
).replace(/\/+$/, '');

export const SENTRY_DSN = process.env.FONDLY_SENTRY_DSN || null;
