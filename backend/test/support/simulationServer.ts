// The server of the app's property test (mobile/test/reliability/), which forks this file.
// It sends its URL, then sets its clock to each time that it receives and echoes that time.
import { createDevRouter } from '../../dev/devRouter.js';
import { loadDevConfig } from '../../dev/config.js';
import { FakeClock } from '../../dev/fakeClock.js';
import { FakePushSender } from '../../dev/fakePushSender.js';
import { FakeSmsSender } from '../../dev/fakeSmsSender.js';
import { createLogger } from '../../src/core/logger.js';
import { migrateDatabase } from '../../src/db/migrator.js';
import { startServer } from '../../src/server.js';
import { createTestDatabase } from './databases.js';

const database = await createTestDatabase('template0');
await migrateDatabase(database.url);

const clock = new FakeClock(new Date(0));
const smsSender = new FakeSmsSender();
const pushSender = new FakePushSender();
const server = await startServer({
  config: loadDevConfig({ PORT: '0', DATABASE_URL: database.url }),
  clock,
  logger: createLogger('error'),
  smsSender,
  createPushSender: pushSender.createPushSender,
  extraRouters: [createDevRouter(smsSender, pushSender)],
});

process.on('message', (timeMs: number) => {
  clock.advanceBy(timeMs - clock.getNow().getTime());
  process.send?.(timeMs);
});
process.on('disconnect', () => {
  void server
    .close()
    .then(database.drop)
    .then(() => process.exit(0));
});
process.send?.(server.url);
