import { systemClock } from '../src/core/clock.js';
import { closeOnSignal, exitOnUncaughtError } from '../src/core/lifecycle.js';
import { createLogger } from '../src/core/logger.js';
import { migrateDatabase } from '../src/db/migrator.js';
import { startServer } from '../src/server.js';
import { loadDevConfig } from './config.js';
import { createDatabaseIfMissing } from './databases.js';
import { createDevRouter } from './devRouter.js';
import { FakePushSender } from './fakePushSender.js';
import { FakeSmsSender } from './fakeSmsSender.js';

const logger = createLogger('warn');
exitOnUncaughtError(logger);

const config = loadDevConfig(process.env);
await createDatabaseIfMissing(config.databaseUrl);
await migrateDatabase(config.databaseUrl);

const smsSender = new FakeSmsSender(console.log);
const pushSender = new FakePushSender();
const server = await startServer({
  config,
  clock: systemClock,
  logger,
  smsSender,
  createPushSender: pushSender.createPushSender,
  extraRouters: [createDevRouter(smsSender, pushSender)],
});
closeOnSignal(server, logger);

console.log(`Fondly server listening on ${server.url}`);
