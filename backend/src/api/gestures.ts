import { Router } from 'express';

import type { Dependencies } from '../core/dependencies.js';
import { ENDPOINTS } from '../schemas/endpoints.js';
import { sendGesture } from '../services/gestures.js';
import { addRoute } from './route.js';

export function createGesturesRouter(dependencies: Dependencies): Router {
  const router = Router();

  addRoute(router, dependencies, ENDPOINTS.sendGesture, ({ session, body }) =>
    sendGesture(dependencies, session.userId, body),
  );

  return router;
}
