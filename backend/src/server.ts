import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Express, Router } from 'express';

import { createApp } from './app.js';
import { MINUTE_MS, SECOND_MS } from './core/clock.js';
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
// Longer than a proxy's usual 60 s, so that the proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;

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

function createHttpServer(app: Express): Server {
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
  // close() ends only the connections that are idle at that moment; this ends the rest as they finish.
  httpServer.on('request', (_request, response) => {
    response.once('close', () => {
      if (!httpServer.listening) {
        httpServer.closeIdleConnections();
      }
    });
  });
  return httpServer;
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

  const httpServer = createHttpServer(createApp(dependencies, extraRouters));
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
