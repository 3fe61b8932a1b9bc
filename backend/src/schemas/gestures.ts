import { z } from 'zod';

import { idSchema } from './primitives.js';
import { gestureKindSchema } from './records/gesture.js';

export const gestureCreationSchema = z
  .object({ id: idSchema, friendId: idSchema, kind: gestureKindSchema })
  .meta({ id: 'GestureCreation' });

export type GestureCreation = z.infer<typeof gestureCreationSchema>;
