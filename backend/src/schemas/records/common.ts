import { z } from 'zod';

import { dateTimeSchema, idSchema, shortTextSchema } from '../primitives.js';

export const liveRecordShape = {
  id: idSchema,
  updatedAt: dateTimeSchema,
  deletedAt: z.null().default(null),
};

export const tombstoneSchema = z
  .object({
    id: idSchema,
    updatedAt: dateTimeSchema,
    deletedAt: dateTimeSchema,
    name: shortTextSchema.optional().meta({
      description:
        'Server-owned. The name of a deleted friend, while copies of shared records refer to that friend.',
    }),
  })
  .meta({ id: 'Tombstone' });

export const syncStateSchema = z
  .enum(['local', 'proposed', 'confirmed', 'declined', 'unlinked'])
  .meta({ id: 'SyncState' });

/** The server-owned fields of a record that can be mirrored to a linked friend. */
export const sharingShape = {
  sharedId: idSchema.nullable(),
  isIncoming: z.boolean(),
  syncState: syncStateSchema,
};

export type Tombstone = z.infer<typeof tombstoneSchema>;
export type SyncState = z.infer<typeof syncStateSchema>;
