import type { z } from 'zod';

import type { Dependencies } from '../../core/dependencies.js';
import { ApiError } from '../../core/errors.js';
import { toPublicRecord, toPublicTombstone } from '../../db/publicRecords.js';
import { isLive } from '../../db/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import type { pushResponseSchema, PushResult } from '../../schemas/sync.js';
import { runWrite } from '../runWrite.js';
import { applyBatch, type Outcomes } from './applyBatch.js';
import type { Loss } from './applyChange.js';
import { findAffectedUserIds } from './findAffectedUsers.js';
import {
  getSentId,
  isValidChange,
  parseChange,
  type ParsedChange,
  type ValidChange,
  WRITABLE_ENTITIES,
} from './parseChange.js';

/**
 * A change that lost only to later changes of its own batch is not superseded:
 * the batch is a retry, and the change was applied the first time.
 */
function isSuperseded(
  change: ValidChange,
  loss: Loss,
  changes: ValidChange[],
): boolean {
  if (loss !== 'tombstone' && loss.length === 0) {
    return false;
  }
  const laterRecords = changes
    .slice(changes.indexOf(change) + 1)
    .filter(({ entity, id }) => entity === change.entity && id === change.id)
    .map(({ record }) => record);
  if (loss === 'tombstone') {
    return laterRecords.every(record => record.deletedAt === null);
  }
  const laterTimesMs = laterRecords.map(record => Date.parse(record.updatedAt));
  return loss.some(({ storedTimeMs }) => !laterTimesMs.includes(storedTimeMs));
}

function getStoredRecord(
  write: WriteTransaction,
  ownerId: string,
  { entity, id }: ParsedChange,
): PushResult['record'] {
  const stored = entity && id && write.getRecord(entity, { ownerId, id });
  if (!stored) {
    return undefined;
  }
  return isLive(stored)
    ? toPublicRecord(entity, stored)
    : toPublicTombstone(stored);
}

function getOutcome(
  change: ParsedChange,
  validChanges: ValidChange[],
  outcomes: Outcomes,
): Pick<PushResult, 'outcome' | 'error'> {
  if (!isValidChange(change)) {
    return { outcome: 'rejected', error: change.error.body };
  }
  const outcome = outcomes.get(change) ?? [];
  if (outcome instanceof ApiError) {
    return { outcome: 'rejected', error: outcome.body };
  }
  return {
    outcome: isSuperseded(change, outcome, validChanges)
      ? 'superseded'
      : 'applied',
  };
}

/** The result of an invalid change carries its stored record too. */
async function loadInvalidRecords(
  write: WriteTransaction,
  ownerId: string,
  changes: ParsedChange[],
): Promise<void> {
  const invalidChanges = changes.filter(change => !isValidChange(change));
  for (const entity of WRITABLE_ENTITIES) {
    const keys = invalidChanges.flatMap(change =>
      change.entity === entity && change.id ? [{ ownerId, id: change.id }] : [],
    );
    await write.loadRecords(entity, keys);
  }
}

export async function pushChanges(
  dependencies: Dependencies,
  userId: string,
  inputs: unknown[],
): Promise<z.infer<typeof pushResponseSchema>> {
  const { clock, config } = dependencies;
  const receivedAt = clock.getNow();
  const changes = inputs.map(input => parseChange(input, receivedAt));
  const validChanges = changes.filter(isValidChange);

  const results = await runWrite(
    dependencies,
    {
      userId,
      findOtherUserIds: database =>
        findAffectedUserIds(database, userId, validChanges),
    },
    async write => {
      const outcomes = await applyBatch(
        write,
        userId,
        validChanges,
        config.discoverySalt,
      );
      await loadInvalidRecords(write, userId, changes);
      return changes.map((change, index): PushResult => {
        const id = getSentId(inputs[index]);
        const result = { id, ...getOutcome(change, validChanges, outcomes) };
        return result.outcome === 'applied'
          ? result
          : { ...result, record: getStoredRecord(write, userId, change) };
      });
    },
  );
  return { results, serverTime: clock.getNow().toISOString() };
}
