import express, { type Express, type Router } from 'express';
import helmet from 'helmet';

import { createAccountRouter } from './api/account.js';
import { createAuthRouter } from './api/auth.js';
import { createBlocksRouter } from './api/blocks.js';
import { createBorrowingsRouter } from './api/borrowings.js';
import { createDiscoveryRouter } from './api/discovery.js';
import { createGesturesRouter } from './api/gestures.js';
import { createHealthRouter } from './api/health.js';
import { createLinksRouter } from './api/links.js';
import { createSyncRouter } from './api/sync.js';
import type { Dependencies } from './core/dependencies.js';
import {
  createRequestLogger,
  disableCaching,
  rejectUnknownRoute,
  sendErrorResponse,
} from './core/middleware.js';

export function createApp(
  dependencies: Dependencies,
  extraRouters: Router[] = [],
): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger), helmet(), disableCaching);
  app.use(createHealthRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createAccountRouter(dependencies));
  app.use(createSyncRouter(dependencies));
  app.use(createBorrowingsRouter(dependencies));
  app.use(createDiscoveryRouter(dependencies));
  app.use(createLinksRouter(dependencies));
  app.use(createBlocksRouter(dependencies));
  app.use(createGesturesRouter(dependencies));
  for (const router of extraRouters) {
    app.use(router);
  }
  app.use(rejectUnknownRoute, sendErrorResponse);
  return app;
}
