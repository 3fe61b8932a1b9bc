import { Router } from 'express';

import type { Dependencies } from '../core/dependencies.js';
import { ENDPOINTS } from '../schemas/endpoints.js';
import {
  confirmBorrowing,
  declineBorrowing,
} from '../services/borrowings/proposals.js';
import { addRoute } from './route.js';

export function createBorrowingsRouter(dependencies: Dependencies): Router {
  const router = Router();
  addRoute(
    router,
    dependencies,
    ENDPOINTS.confirmBorrowing,
    ({ session, params, body }) =>
      confirmBorrowing(dependencies, session.userId, params.id, body.updatedAt),
  );
  addRoute(
    router,
    dependencies,
    ENDPOINTS.declineBorrowing,
    ({ session, params }) =>
      declineBorrowing(dependencies, session.userId, params.id),
  );
  return router;
}
