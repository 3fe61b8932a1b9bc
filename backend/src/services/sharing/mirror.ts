import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { isAnyOf } from '../../db/recordQueries.js';
import { isLive, type RecordKey, type Transition } from '../../db/records.js';
import { friends } from '../../db/schema/records.js';
import type { WriteTransaction } from '../../db/writeTransaction.js';
import {
  type Copy,
  detachCopy,
  getCounterpart,
  isIncomingProposal,
  toPrivateCopy,
} from './copies.js';
import { replaceEarlierCopies } from './earlierCopies.js';
import { clearUnusedFriendNames, getFriendKey } from './friendNames.js';
import { hasSameMirroredFields, type SharingPolicy } from './policy.js';

/** Settles the other member's copy after the owner of `copy` deleted it, declined it or stopped sharing it. */
export function releaseCounterpart<T extends Copy>(
  write: WriteTransaction,
  policy: SharingPolicy<T>,
  copy: T,
): void {
  const counterpart = getCounterpart(write, policy.entity, copy);
  if (counterpart) {
    const syncState = isIncomingProposal(copy) ? 'declined' : 'unlinked';
    detachCopy(write, policy.entity, counterpart, syncState);
    policy.notifyEnded?.(write, counterpart);
  }
}

/** Settles a record that existed before the batch. Returns its copy unless it stays shared as before. */
function settleTransition<T extends Copy>(
  write: WriteTransaction,
  policy: SharingPolicy<T>,
  before: T,
  after: T,
): T | undefined {
  const counterpart = getCounterpart(write, policy.entity, before);
  if (counterpart && after.sharedWithUserId === before.sharedWithUserId) {
    if (!hasSameMirroredFields(policy, before, after)) {
      const previous = { ...counterpart, ...policy.getMirroredFields(before) };
      policy.notifyEdited?.(write, counterpart, previous);
    }
    return undefined;
  }

  releaseCounterpart(write, policy, before);
  let copy = after;
  if (after.friendId !== before.friendId) {
    // A copy that moves to another friend has no sharing history with that friend.
    copy = {
      ...after,
      isIncoming: false,
      originId: null,
      sharingEndedAt: null,
    };
    write.saveRecord(policy.entity, toPrivateCopy(copy, 'local'));
  } else if (counterpart) {
    const syncState = copy.isIncoming ? 'unlinked' : 'local';
    write.saveRecord(policy.entity, toPrivateCopy(copy, syncState));
  }
  return copy;
}

/** Shares `copy` with the owner of `recipientFriend`, and returns that member's new copy. */
function startSharing<T extends Copy>(
  write: WriteTransaction,
  policy: SharingPolicy<T>,
  copy: T,
  recipientFriend: RecordKey,
): T {
  const sharedId = randomUUID();
  // No client chooses this id, so it cannot name one of the recipient's rows.
  const counterpartId = randomUUID();
  const shared: T = {
    ...copy,
    sharedId,
    isIncoming: false,
    syncState: policy.needsConfirmation ? 'proposed' : 'confirmed',
    counterpartId,
    originId: copy.originId ?? sharedId,
  };
  const counterpart: T = {
    ...shared,
    ...policy.getMirroredFields(copy),
    ...policy.getPrivateFields(),
    ownerId: recipientFriend.ownerId,
    id: counterpartId,
    friendId: recipientFriend.id,
    sharedWithUserId: copy.ownerId,
    isIncoming: true,
    counterpartId: copy.id,
    sharingEndedAt: null,
    hasPrivateEdits: false,
  };
  write.saveRecord(policy.entity, shared);
  write.saveRecord(policy.entity, counterpart);
  policy.notifyShared(write, counterpart);
  return counterpart;
}

async function shareCopies<T extends Copy>(
  write: WriteTransaction,
  policy: SharingPolicy<T>,
  ownerId: string,
  copies: T[],
): Promise<void> {
  const recipientIds = copies.flatMap(copy => copy.sharedWithUserId ?? []);
  if (recipientIds.length === 0) {
    return;
  }
  const recipientFriends = await write.findRecords(
    'friend',
    eq(friends.linkedUserId, ownerId),
    isAnyOf(friends.ownerId, new Set(recipientIds)),
  );
  const counterparts = recipientFriends.flatMap(friend =>
    copies
      .filter(copy => copy.sharedWithUserId === friend.ownerId)
      .map(copy => startSharing(write, policy, copy, friend)),
  );
  if (!policy.needsConfirmation) {
    await replaceEarlierCopies(write, policy, counterparts);
  }
}

/**
 * Starts and ends sharing, and notifies the other members, from the state of
 * one member's copies before and after a batch.
 */
export async function mirrorTransitions<T extends Copy>(
  write: WriteTransaction,
  policy: SharingPolicy<T>,
  ownerId: string,
  transitions: Transition<T>[],
): Promise<void> {
  const copiesToShare: T[] = [];
  for (const { before, after } of transitions) {
    if (isLive(after)) {
      const copy = before
        ? settleTransition(write, policy, before, after as T)
        : (after as T);
      if (copy?.sharedWithUserId) {
        copiesToShare.push(copy);
      }
    } else if (before) {
      releaseCounterpart(write, policy, before);
    }
  }
  await shareCopies(write, policy, ownerId, copiesToShare);
  await clearUnusedFriendNames(
    write,
    transitions.flatMap(({ before }) => (before ? [getFriendKey(before)] : [])),
  );
}
