import { systemClock } from '../src/core/clock.js';
import { closeOnSignal, exitOnUncaughtError } from '../src/core/lifecycle.js';
import { createLogger } from '../src/core/logger.js';
import { createDatabase } from '../src/db/client.js';
import { migrateDatabase } from '../src/db/migrator.js';
import { startServer } from '../src/server.js';
import { loadDevConfig } from './config.js';
import { createDatabaseIfMissing } from './databases.js';
import { createDevRouter } from './devRouter.js';
import { FakePushSender } from './fakePushSender.js';
import { FakeSmsSender } from './fakeSmsSender.js';
import { addSampleAccounts, TEST_LOGINS } from './samples/sampleAccounts.js';

const logger = createLogger('warn');
exitOnUncaughtError(logger);

const config = loadDevConfig(process.env);
await createDatabaseIfMissing(config.databaseUrl);
await migrateDatabase(config.databaseUrl);

const smsSender = new FakeSmsSender(console.log);
const pushSender = new FakePushSender();
const options = { config, clock: systemClock, logger, smsSender };

// The samples are added before listening, so that a healthy server always has them.
const database = createDatabase(config.databaseUrl, 1, logger);
await addSampleAccounts({ ...options, database });
await database.$client.end();

const server = await startServer({
  ...options,
  createPushSender: pushSender.createPushSender,
  extraRouters: [createDevRouter(smsSender, pushSender)],
});
closeOnSignal(server, logger);

console.log('Test logins (each code is printed here when it is sent):');
for (const { phone, name, description } of TEST_LOGINS) {
  console.log(`  ${phone}  ${name}, ${description}`);
}
console.log(`Fondly server listening on ${server.url}`);
