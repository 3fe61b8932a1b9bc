import type { Logger } from 'pino';

import { ConfigError } from './config.js';

// Longer than the app's 15 s request timeout.
const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Replaces Node's default report, which prints query parameters and a stack for a ConfigError. */
export function exitOnUncaughtError(logger: Logger): void {
  process.on('uncaughtException', error => {
    if (error instanceof ConfigError) {
      process.stderr.write(`${error.message}\n`);
    } else {
      logger.fatal({ err: error }, 'Uncaught exception');
    }
    process.exit(1);
  });
}

export function closeOnSignal(
  server: { close(): Promise<void> },
  logger: Logger,
): void {
  let isClosing = false;

  function handleSignal(signal: NodeJS.Signals): void {
    if (isClosing) {
      return;
    }
    isClosing = true;
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => {
      logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    void server.close().then(() => process.exit(0));
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
