import { sql } from 'drizzle-orm';
import { Router } from 'express';

import type { Dependencies } from '../core/dependencies.js';
import { ApiError } from '../core/errors.js';
import { ENDPOINTS } from '../schemas/endpoints.js';
import { addRoute } from './route.js';

export function createHealthRouter(dependencies: Dependencies): Router {
  const router = Router();

  addRoute(router, dependencies, ENDPOINTS.getHealth, async () => {
    await dependencies.database
      .execute(sql`select 1`)
      .catch((error: unknown) => {
        dependencies.logger.error({ err: error }, 'Health check failed');
        throw new ApiError(
          'service_unavailable',
          'The database is unavailable',
        );
      });
    return { status: 'ok' as const };
  });

  return router;
}
