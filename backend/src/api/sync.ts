import { Router } from 'express';

import type { Dependencies } from '../core/dependencies.js';
import { ENDPOINTS } from '../schemas/endpoints.js';
import { LIMITS } from '../schemas/limits.js';
import { pushEnvelopeSchema } from '../schemas/sync.js';
import { pullChanges } from '../services/sync/pullChanges.js';
import { pushChanges } from '../services/sync/pushChanges.js';
import { addRoute } from './route.js';

export function createSyncRouter(dependencies: Dependencies): Router {
  const router = Router();
  addRoute(
    router,
    dependencies,
    { ...ENDPOINTS.pushChanges, body: pushEnvelopeSchema },
    ({ session, body }) =>
      pushChanges(dependencies, session.userId, body.changes),
    LIMITS.pushBodyBytes,
  );
  addRoute(router, dependencies, ENDPOINTS.pullChanges, ({ session, query }) =>
    pullChanges(dependencies, session.userId, query),
  );
  return router;
}
