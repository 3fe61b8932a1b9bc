import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Router } from 'express';

import { createApp } from './app.js';
import { MINUTE_MS } from './core/clock.js';
import type { Dependencies } from './core/dependencies.js';
import { createDatabase, type Database } from './db/client.js';
import { createNotifier } from './realtime/notifier.js';
import {
  createSocketServer,
  disconnectInactiveSessions,
  type SocketServer,
} from './realtime/sockets.js';
import type { PushSender } from './senders/pushSender.js';
import { deleteExpiredRows } from './services/cleanup.js';

const MAINTENANCE_INTERVAL_MS = 10 * MINUTE_MS;

export interface ServerOptions extends Omit<
  Dependencies,
  'database' | 'notifier'
> {
  createPushSender: (io: SocketServer, database: Database) => PushSender;
  extraRouters?: Router[];
}

export interface RunningServer {
  url: string;
  dependencies: Dependencies;
  runMaintenance(): Promise<void>;
  /** Closes the sockets, waits for the requests in progress, then closes the pool. */
  close(): Promise<void>;
}

export async function startServer({
  createPushSender,
  extraRouters,
  ...options
}: ServerOptions): Promise<RunningServer> {
  const { config, clock, logger } = options;
  const database = createDatabase(
    config.databaseUrl,
    config.databasePoolSize,
    logger,
  );
  const io = createSocketServer({ clock, database, logger });
  const pushSender = createPushSender(io, database);
  const notifier = createNotifier(io, database, pushSender, logger);
  const dependencies = { ...options, database, notifier };

  const httpServer = createServer(createApp(dependencies, extraRouters));
  io.attach(httpServer);
  await once(httpServer.listen(config.port, config.host), 'listening');
  const { port } = httpServer.address() as AddressInfo;

  async function runMaintenance(): Promise<void> {
    await disconnectInactiveSessions(dependencies, io);
    await deleteExpiredRows(dependencies);
  }

  const maintenanceTimer = setInterval(() => {
    runMaintenance().catch((error: unknown) =>
      logger.error({ err: error }, 'Maintenance failed'),
    );
  }, MAINTENANCE_INTERVAL_MS);

  return {
    url: `http://${config.host}:${port}`,
    dependencies,
    runMaintenance,
    async close() {
      clearInterval(maintenanceTimer);
      await io.close();
      await database.$client.end();
    },
  };
}
