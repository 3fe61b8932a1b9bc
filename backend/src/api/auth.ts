import { Router } from 'express';

import { SECOND_MS } from '../core/clock.js';
import type { Dependencies } from '../core/dependencies.js';
import { ENDPOINTS } from '../schemas/endpoints.js';
import { findOrCreateUser } from '../services/account/users.js';
import {
  CODE_LIFETIME_MS,
  consumeCode,
  RESEND_INTERVAL_MS,
  sendCode,
} from '../services/auth/codes.js';
import { parsePhone } from '../services/auth/phone.js';
import { createSession, revokeSession } from '../services/auth/sessions.js';
import { addRoute } from './route.js';

export function createAuthRouter(dependencies: Dependencies): Router {
  const router = Router();

  addRoute(
    router,
    dependencies,
    ENDPOINTS.requestCode,
    async ({ body, ipAddress }) => {
      await sendCode(dependencies, parsePhone(body.phone), ipAddress);
      return {
        resendAfterSeconds: RESEND_INTERVAL_MS / SECOND_MS,
        expiresInSeconds: CODE_LIFETIME_MS / SECOND_MS,
      };
    },
  );

  addRoute(router, dependencies, ENDPOINTS.verifyCode, async ({ body }) => {
    const phone = parsePhone(body.phone).number;
    await consumeCode(dependencies, phone, body.code);
    const user = await findOrCreateUser(dependencies, phone);
    const sessionToken = await createSession(
      dependencies,
      user.id,
      body.deviceName,
    );
    return { sessionToken, user };
  });

  addRoute(router, dependencies, ENDPOINTS.logOut, ({ session }) =>
    revokeSession(dependencies, session),
  );

  return router;
}
