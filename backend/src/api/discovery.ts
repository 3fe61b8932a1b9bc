import { Router } from 'express';

import type { Dependencies } from '../core/dependencies.js';
import { ENDPOINTS } from '../schemas/endpoints.js';
import { matchPhoneHashes } from '../services/discovery.js';
import { addRoute } from './route.js';

export function createDiscoveryRouter(dependencies: Dependencies): Router {
  const router = Router();

  addRoute(router, dependencies, ENDPOINTS.getDiscoverySalt, () => ({
    salt: dependencies.config.discoverySalt,
  }));

  addRoute(
    router,
    dependencies,
    ENDPOINTS.matchPhoneHashes,
    async ({ session, body }) => ({
      matchedPhoneHashes: await matchPhoneHashes(
        dependencies,
        session.userId,
        body.phoneHashes,
      ),
    }),
  );

  return router;
}
