import { Router } from 'express';

import type { Dependencies } from '../core/dependencies.js';
import { ENDPOINTS } from '../schemas/endpoints.js';
import { unlinkFriend } from '../services/links/linkedFriends.js';
import {
  acceptLinkRequest,
  cancelLinkRequest,
  declineLinkRequest,
} from '../services/links/resolveRequest.js';
import { sendLinkRequest } from '../services/links/sendRequest.js';
import { addRoute } from './route.js';

export function createLinksRouter(dependencies: Dependencies): Router {
  const router = Router();

  addRoute(
    router,
    dependencies,
    ENDPOINTS.createLinkRequest,
    ({ session, body }) => sendLinkRequest(dependencies, session.userId, body),
  );

  addRoute(
    router,
    dependencies,
    ENDPOINTS.cancelLinkRequest,
    ({ session, params }) =>
      cancelLinkRequest(dependencies, {
        ownerId: session.userId,
        id: params.id,
      }),
  );

  addRoute(
    router,
    dependencies,
    ENDPOINTS.acceptLinkRequest,
    ({ session, params, body }) =>
      acceptLinkRequest(
        dependencies,
        { ownerId: session.userId, id: params.id },
        body,
      ),
  );

  addRoute(
    router,
    dependencies,
    ENDPOINTS.declineLinkRequest,
    ({ session, params }) =>
      declineLinkRequest(dependencies, {
        ownerId: session.userId,
        id: params.id,
      }),
  );

  addRoute(
    router,
    dependencies,
    ENDPOINTS.unlinkFriend,
    ({ session, params }) =>
      unlinkFriend(dependencies, { ownerId: session.userId, id: params.id }),
  );

  return router;
}
