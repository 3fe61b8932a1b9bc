import { ApiError } from '../../core/errors.js';
import {
  isLive,
  type LiveRecord,
  type RecordKey,
  type Transition,
} from '../../db/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import type { WritableEntity } from '../../schemas/sync.js';
import { borrowingPolicy } from '../borrowings/borrowingPolicy.js';
import { loveRecPolicy } from '../loveRecs/loveRecPolicy.js';
import { isSharedEntity, loadCounterparts } from '../sharing/copies.js';
import { getFriendKey } from '../sharing/friendNames.js';
import { mirrorTransitions } from '../sharing/mirror.js';
import { applyChange, type Loss } from './applyChange.js';
import { applyFriendEffects } from './friendEffects.js';
import { type ValidChange, WRITABLE_ENTITIES } from './parseChange.js';

export type Outcomes = Map<ValidChange, Loss | ApiError>;

interface Batch {
  write: WriteTransaction;
  ownerId: string;
  changes: ValidChange[];
  outcomes: Outcomes;
}

function createKeys(ownerId: string, ids: string[]): RecordKey[] {
  return Array.from(new Set(ids), id => ({ ownerId, id }));
}

/** Loads everything that `applyChange` reads, so that no change needs its own query. */
async function loadRecords({ write, ownerId, changes }: Batch): Promise<void> {
  const friendIds = changes.flatMap(({ record }) => record.friendId ?? []);
  await write.loadRecords('friend', createKeys(ownerId, friendIds));

  for (const entity of WRITABLE_ENTITIES) {
    const ids = changes
      .filter(change => change.entity === entity)
      .map(({ id }) => id);
    const keys = createKeys(ownerId, ids);
    await write.loadRecords(entity, keys);

    if (isSharedEntity(entity)) {
      const copies = keys
        .map(key => write.getRecord(entity, key))
        .filter(isLive);
      await loadCounterparts(write, entity, copies);
      await write.loadRecords('friend', copies.map(getFriendKey));
    }
  }
}

/** Snapshots the records of `entity`, and returns a function that lists those changed since. */
function trackTransitions<E extends WritableEntity>(
  { write, ownerId, changes }: Batch,
  entity: E,
): () => Transition<LiveRecord<E>>[] {
  const snapshot = new Map(
    changes
      .filter(change => change.entity === entity)
      .map(({ id }) => [id, write.getRecord(entity, { ownerId, id })]),
  );
  return () =>
    Array.from(snapshot).flatMap(([id, before]) => {
      const after = write.getRecord(entity, { ownerId, id });
      // A tombstone is final, so a record that changed was live or missing.
      return after && after !== before
        ? [{ before: before as LiveRecord<E> | undefined, after }]
        : [];
    });
}

function applyChanges(
  { write, ownerId, outcomes }: Batch,
  changes: ValidChange[],
): void {
  for (const change of changes) {
    try {
      outcomes.set(change, applyChange(write, ownerId, change));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      outcomes.set(change, error);
    }
  }
}

/** Applies the friends first, then the other changes in order. Effects follow from the final state. */
export async function applyBatch(
  write: WriteTransaction,
  ownerId: string,
  changes: ValidChange[],
  discoverySalt: string,
): Promise<Outcomes> {
  const batch: Batch = { write, ownerId, changes, outcomes: new Map() };
  await loadRecords(batch);

  const getFriendTransitions = trackTransitions(batch, 'friend');
  applyChanges(
    batch,
    changes.filter(change => change.entity === 'friend'),
  );
  await applyFriendEffects(
    write,
    ownerId,
    getFriendTransitions(),
    discoverySalt,
  );

  const getBorrowingTransitions = trackTransitions(batch, 'borrowing');
  const getLoveRecTransitions = trackTransitions(batch, 'loveRec');
  applyChanges(
    batch,
    changes.filter(change => change.entity !== 'friend'),
  );
  await mirrorTransitions(
    write,
    borrowingPolicy,
    ownerId,
    getBorrowingTransitions(),
  );
  await mirrorTransitions(
    write,
    loveRecPolicy,
    ownerId,
    getLoveRecTransitions(),
  );
  return batch.outcomes;
}
