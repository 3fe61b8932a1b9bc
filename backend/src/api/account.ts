import { Router } from 'express';

import type { Dependencies } from '../core/dependencies.js';
import { ENDPOINTS } from '../schemas/endpoints.js';
import { deleteAccount } from '../services/account/deletion.js';
import { changePhone, updateAccount } from '../services/account/users.js';
import { parsePhone } from '../services/auth/phone.js';
import {
  listSessions,
  revokeSession,
  setPushToken,
} from '../services/auth/sessions.js';
import { addRoute } from './route.js';

export function createAccountRouter(dependencies: Dependencies): Router {
  const router = Router();

  addRoute(router, dependencies, ENDPOINTS.updateAccount, ({ session, body }) =>
    updateAccount(dependencies, session.userId, body),
  );

  addRoute(router, dependencies, ENDPOINTS.setPushToken, ({ session, body }) =>
    setPushToken(dependencies, session.id, body.pushToken),
  );

  addRoute(router, dependencies, ENDPOINTS.changePhone, ({ session, body }) =>
    changePhone(
      dependencies,
      session.userId,
      parsePhone(body.phone).number,
      body.code,
    ),
  );

  addRoute(
    router,
    dependencies,
    ENDPOINTS.listSessions,
    async ({ session }) => ({
      sessions: await listSessions(dependencies, session),
    }),
  );

  addRoute(
    router,
    dependencies,
    ENDPOINTS.revokeSession,
    ({ session, params }) =>
      revokeSession(dependencies, { id: params.id, userId: session.userId }),
  );

  addRoute(router, dependencies, ENDPOINTS.deleteAccount, ({ session, body }) =>
    deleteAccount(dependencies, session.userId, body.code),
  );

  return router;
}
