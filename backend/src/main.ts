import { systemClock } from './core/clock.js';
import { loadConfig } from './core/config.js';
import { closeOnSignal, exitOnUncaughtError } from './core/lifecycle.js';
import { createLogger } from './core/logger.js';
import { createKannelSmsSender } from './senders/kannelSmsSender.js';
import { createSocketPushSender } from './senders/socketPushSender.js';
import { startServer } from './server.js';

const logger = createLogger('info');
exitOnUncaughtError(logger);

const config = loadConfig(process.env);
logger.level = config.logLevel;

const server = await startServer({
  config,
  clock: systemClock,
  logger,
  smsSender: createKannelSmsSender(config.kannel),
  createPushSender: createSocketPushSender,
});
closeOnSignal(server, logger);
logger.info(`Fondly server listening on ${server.url}`);
