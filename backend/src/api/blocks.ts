import { Router } from 'express';

import type { Dependencies } from '../core/dependencies.js';
import { ENDPOINTS } from '../schemas/endpoints.js';
import {
  blockMember,
  listBlocks,
  unblockMember,
} from '../services/links/blocks.js';
import { addRoute } from './route.js';

export function createBlocksRouter(dependencies: Dependencies): Router {
  const router = Router();

  addRoute(router, dependencies, ENDPOINTS.listBlocks, async ({ session }) => ({
    blocks: await listBlocks(dependencies, session.userId),
  }));

  addRoute(router, dependencies, ENDPOINTS.blockMember, ({ session, body }) =>
    blockMember(dependencies, session.userId, body.userId),
  );

  addRoute(
    router,
    dependencies,
    ENDPOINTS.unblockMember,
    ({ session, params }) =>
      unblockMember(dependencies, session.userId, params.id),
  );

  return router;
}
