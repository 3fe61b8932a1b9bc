import { Router } from 'express';
import { z } from 'zod';

import { parseInput } from '../src/api/route.js';
import type { FakePushSender } from './fakePushSender.js';
import type { FakeSmsSender } from './fakeSmsSender.js';

// An unescaped "+" in a query string arrives as a space.
const smsQuerySchema = z.object({
  phone: z
    .string()
    .transform(phone => `+${phone.replace(/\D/g, '')}`)
    .optional(),
});
const pushesQuerySchema = z.object({ pushToken: z.string() });

export function createDevRouter(
  smsSender: FakeSmsSender,
  pushSender: FakePushSender,
): Router {
  const router = Router();

  router.get('/dev/sms', (request, response) => {
    const { phone } = parseInput(smsQuerySchema, request.query, 'query');
    response.json({ code: smsSender.getLastCode(phone) ?? null });
  });

  router.get('/dev/pushes', (request, response) => {
    const { pushToken } = parseInput(pushesQuerySchema, request.query, 'query');
    response.json({ payloads: pushSender.getPayloads(pushToken) });
  });

  return router;
}
