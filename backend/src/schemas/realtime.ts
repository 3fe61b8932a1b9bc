import { z } from 'zod';

import { idSchema } from './primitives.js';

export const memberEventTypeSchema = z
  .enum([
    'gesture:new',
    'link:request',
    'link:accepted',
    'borrowing:proposed',
    'borrowing:updated',
    'loveRec:shared',
  ])
  .meta({ id: 'MemberEventType' });

export const pushPayloadSchema = z
  .object({ type: memberEventTypeSchema, id: idSchema })
  .meta({
    id: 'PushPayload',
    description:
      'Holds no content: the app pulls the record and builds the notification from it.',
  });

export type MemberEventType = z.infer<typeof memberEventTypeSchema>;
export type PushPayload = z.infer<typeof pushPayloadSchema>;
