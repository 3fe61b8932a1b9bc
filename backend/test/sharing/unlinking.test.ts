import { describe, expect, test } from 'vitest';

import {
  type Change,
  createChangeBuilders,
  expectTombstone,
  pullChanges,
  pullLiveChanges,
  pullRecord,
  pushChanges,
  pushForOutcomes,
} from '../support/changes.js';
import { createLinkedUsers } from '../support/links.js';
import { useTestServer } from '../support/server.js';
import {
  confirmProposal,
  createSharingFixtures,
  declineProposal,
  expectAgreement,
  pullCopies,
  pullOnlyChange,
  pullProposal,
  relinkUsers,
  unlinkUsers,
} from '../support/sharing.js';
import type { TestUser } from '../support/users.js';

const server = useTestServer();
const { buildCreate, buildEdit, buildDeletion } = createChangeBuilders(server);
const { buildShare, createProposal, createConfirmedBorrowing } =
  createSharingFixtures(server);

async function deleteOnlyFriend(user: TestUser) {
  const friend = await pullOnlyChange(user, 'friend');
  await pushChanges(user, buildDeletion(friend));
  return friend;
}

async function createRelinkedBorrowing() {
  const share = await createConfirmedBorrowing();
  await unlinkUsers(share);
  await relinkUsers(share);
  return share;
}

async function shareAgain(owner: TestUser, copy: Change, recipient: TestUser) {
  await pushChanges(owner, buildEdit(copy, { sharedWithUserId: recipient.id }));
  return pullProposal(recipient);
}

describe('unlinking', () => {
  test('removes a proposal from its recipient and makes it local', async () => {
    const share = await createProposal();

    await unlinkUsers(share);

    const { senderCopy, recipientCopy } = await pullCopies(share);
    expect(senderCopy).toMatchObject({
      syncState: 'local',
      sharedId: null,
      sharedWithUserId: null,
    });
    expectTombstone(recipientCopy);
  });

  test('leaves both confirmed copies unlinked', async () => {
    const share = await createConfirmedBorrowing();

    await unlinkUsers(share);

    await expectAgreement(share, {
      syncState: 'unlinked',
      sharedWithUserId: null,
    });
  });

  test('an offline edit with the old sharedWithUserId changes only its own copy', async () => {
    const share = await createConfirmedBorrowing();
    const { entity, record } = buildEdit(share.original, { note: 'Private' });
    await unlinkUsers(share);
    const { cursor } = await pullChanges(share.recipient);

    const outcomes = await pushForOutcomes(share.sender, { entity, record });

    expect(outcomes).toEqual(['applied']);
    expect((await pullChanges(share.recipient, cursor)).changes).toEqual([]);
  });
});

describe('deleting a linked friend', () => {
  test("ends the other member's link", async () => {
    const { sender, recipient } = await createLinkedUsers(server);

    await deleteOnlyFriend(sender);

    const friend = await pullOnlyChange(recipient, 'friend');
    expect(friend.record.linkedUserId).toBeNull();
  });

  test('deletes a proposal on both sides', async () => {
    const share = await createProposal();

    await deleteOnlyFriend(share.sender);

    const { senderCopy, recipientCopy } = await pullCopies(share);
    expectTombstone(senderCopy);
    expectTombstone(recipientCopy);
  });

  test('leaves both confirmed copies unlinked', async () => {
    const share = await createConfirmedBorrowing();

    await deleteOnlyFriend(share.sender);

    await expectAgreement(share, { syncState: 'unlinked' });
  });

  test('its notifications are deleted', async () => {
    const { sender } = await createConfirmedBorrowing();

    await deleteOnlyFriend(sender);

    expect(await pullLiveChanges(sender, 'inboxNotification')).toEqual([]);
  });

  test('the remaining copy stays editable', async () => {
    const { recipient, incoming } = await createConfirmedBorrowing();
    await deleteOnlyFriend(recipient);
    const { entity, record } = buildEdit(incoming, { status: 'returned' });

    await pushChanges(recipient, { entity, record });

    expect(await pullRecord(recipient, incoming)).toMatchObject({
      status: 'returned',
    });
  });

  test('its tombstone keeps the name until the last copy is deleted', async () => {
    const { sender, original } = await createConfirmedBorrowing();
    const friend = await deleteOnlyFriend(sender);
    const namedTombstone = await pullRecord(sender, friend);

    await pushChanges(sender, buildDeletion(original));

    expect(namedTombstone?.name).toBe(friend.record.name);
    expectTombstone(await pullRecord(sender, friend));
  });

  test('a copy that moves to another friend becomes local', async () => {
    const { recipient, incoming } = await createConfirmedBorrowing();
    await deleteOnlyFriend(recipient);
    const friend = buildCreate('friend');

    await pushChanges(
      recipient,
      friend,
      buildEdit(incoming, { friendId: friend.record.id }),
    );

    expect(await pullRecord(recipient, incoming)).toMatchObject({
      syncState: 'local',
      sharedId: null,
      isIncoming: false,
    });
  });
});

describe('after linking again', () => {
  test('a replayed share does not start sharing', async () => {
    const share = await createRelinkedBorrowing();

    await pushChanges(share.sender, share.original);

    await expectAgreement(share, { syncState: 'unlinked' });
  });

  test('a replayed share that was first stored as private stays private', async () => {
    const users = await createLinkedUsers(server);
    const borrowing = buildShare('borrowing', users);
    await unlinkUsers(users);
    await pushChanges(users.sender, borrowing);
    await relinkUsers(users);

    await pushChanges(users.sender, borrowing);

    expect(await pullLiveChanges(users.recipient, 'borrowing')).toEqual([]);
  });

  test('a confirmed new share replaces the earlier copy', async () => {
    const share = await createRelinkedBorrowing();
    const incoming = await shareAgain(
      share.sender,
      share.original,
      share.recipient,
    );

    await confirmProposal(share.recipient, incoming).expect(200);

    await expectAgreement({ ...share, incoming }, { syncState: 'confirmed' });
    expectTombstone(await pullRecord(share.recipient, share.incoming));
  });

  test('a declined new share leaves the earlier copy', async () => {
    const { sender, recipient, original, incoming } =
      await createRelinkedBorrowing();
    const proposal = await shareAgain(sender, original, recipient);

    await declineProposal(recipient, proposal).expect(200);

    expect((await pullOnlyChange(recipient, 'borrowing')).record.id).toBe(
      incoming.record.id,
    );
  });

  test('an earlier copy that its owner edited is never replaced', async () => {
    const { sender, recipient, original, incoming } =
      await createRelinkedBorrowing();
    await pushChanges(recipient, buildEdit(incoming, { note: 'My own note' }));
    const proposal = await shareAgain(sender, original, recipient);

    await confirmProposal(recipient, proposal).expect(200);

    expect(await pullRecord(recipient, incoming)).toMatchObject({
      note: 'My own note',
    });
  });

  test('crossed new shares end as one borrowing', async () => {
    const share = await createRelinkedBorrowing();
    const { sender, recipient } = share;
    const incoming = await shareAgain(sender, share.original, recipient);
    await shareAgain(recipient, share.incoming, sender);

    await confirmProposal(recipient, incoming).expect(200);

    await expectAgreement({ ...share, incoming }, { syncState: 'confirmed' });
    expect(await pullLiveChanges(sender, 'borrowing')).toHaveLength(1);
    expect(await pullLiveChanges(recipient, 'borrowing')).toHaveLength(1);
  });
});
