import type { z } from 'zod';

import type { Dependencies } from '../../core/dependencies.js';
import { hasChanges, selectChanges } from '../../db/pullQueries.js';
import type {
  pullQuerySchema,
  pullResponseSchema,
} from '../../schemas/sync.js';

export async function pullChanges(
  { database, clock }: Dependencies,
  userId: string,
  { since = '0', limit }: z.infer<typeof pullQuerySchema>,
): Promise<z.infer<typeof pullResponseSchema>> {
  // Most pulls are empty, and those cost only the lookup of the user's last cursor.
  const rows = (await hasChanges(database, userId, since))
    ? await selectChanges(database, userId, since, limit + 1)
    : [];
  const pageRows = rows.slice(0, limit);
  return {
    changes: pageRows.map(({ entity, record }) => ({ entity, record })),
    cursor: pageRows.at(-1)?.cursor ?? since,
    hasMore: rows.length > limit,
    serverTime: clock.getNow().toISOString(),
  };
}
