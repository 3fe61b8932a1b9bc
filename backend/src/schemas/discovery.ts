import { z } from 'zod';

import { LIMITS } from './limits.js';
import { phoneHashSchema } from './primitives.js';

export const saltResponseSchema = z
  .object({ salt: z.string() })
  .meta({ id: 'SaltResponse' });

export const matchRequestSchema = z
  .object({
    phoneHashes: z.array(phoneHashSchema).max(LIMITS.discoveryHashCount),
  })
  .meta({ id: 'MatchRequest' });

export const matchResponseSchema = z
  .object({ matchedPhoneHashes: z.array(phoneHashSchema) })
  .meta({ id: 'MatchResponse' });
