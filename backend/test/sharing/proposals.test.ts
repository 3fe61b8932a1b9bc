import { describe, expect, test } from 'vitest';

import {
  createChangeBuilders,
  expectTombstone,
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
  pullNotificationKinds,
  pullProposal,
  type Share,
} from '../support/sharing.js';
import { createTestUser } from '../support/users.js';

const server = useTestServer();
const { buildCreate, buildEdit, buildDeletion } = createChangeBuilders(server);
const {
  buildShare,
  createProposal,
  createConfirmedBorrowing,
  getSharingPushes,
} = createSharingFixtures(server);

async function expectDeclined(share: Share) {
  const { senderCopy, recipientCopy } = await pullCopies(share);
  expect(senderCopy).toMatchObject({
    syncState: 'declined',
    sharedWithUserId: null,
  });
  expectTombstone(recipientCopy);
  expect(await pullLiveChanges(share.recipient, 'borrowing')).toEqual([]);
  expect(await pullNotificationKinds(share.sender)).toEqual([
    'borrowing_declined',
  ]);
}

describe('proposing', () => {
  test('gives the friend a reversed copy and a push', async () => {
    const share = await createProposal();

    await expectAgreement(share, { syncState: 'proposed', isIncoming: false });
    expect(getSharingPushes(share.recipient)).toEqual([
      { type: 'borrowing:proposed', id: share.incoming.record.id },
    ]);
  });

  test('a retry after a lost response makes one proposal and one push', async () => {
    const { sender, recipient, original } = await createProposal();

    expect(await pushForOutcomes(sender, original)).toEqual(['applied']);
    expect(await pullLiveChanges(recipient, 'borrowing')).toHaveLength(1);
    expect(getSharingPushes(recipient)).toHaveLength(1);
  });

  test('a create and an edit in one batch make one proposal of the final version', async () => {
    const users = await createLinkedUsers(server);
    const borrowing = buildShare('borrowing', users);

    await pushChanges(
      users.sender,
      borrowing,
      buildEdit(borrowing, { note: 'Final' }),
    );

    expect((await pullProposal(users.recipient)).record.note).toBe('Final');
    expect(getSharingPushes(users.recipient)).toHaveLength(1);
  });

  test("a sharedWithUserId other than the friend's link is stored as private", async () => {
    const { sender, recipient } = await createLinkedUsers(server);
    const unlinkedFriend = buildCreate('friend');
    const borrowing = buildCreate('borrowing', {
      friendId: unlinkedFriend.record.id,
      sharedWithUserId: recipient.id,
    });

    await pushChanges(sender, unlinkedFriend, borrowing);

    expect(await pullRecord(sender, borrowing)).toMatchObject({
      syncState: 'local',
      sharedWithUserId: null,
    });
    expect(await pullLiveChanges(recipient, 'borrowing')).toEqual([]);
  });

  test("the id of the recipient's own record cannot overwrite it", async () => {
    const users = await createLinkedUsers(server);
    const borrowing = buildShare('borrowing', users);
    const privateBorrowing = buildCreate('borrowing', {
      id: borrowing.record.id,
      friendId: users.recipientFriendId,
      itemName: 'Private',
    });
    await pushChanges(users.recipient, privateBorrowing);

    await pushChanges(users.sender, borrowing);

    expect(await pullLiveChanges(users.recipient, 'borrowing')).toMatchObject([
      privateBorrowing,
      { record: { itemName: 'Tent' } },
    ]);
  });

  test('the recipient cannot edit a proposal', async () => {
    const share = await createProposal();
    const edit = buildEdit(share.incoming, { itemName: 'Stove' });

    expect(await pushForOutcomes(share.recipient, edit)).toEqual([
      'field_not_writable',
    ]);
    await expectAgreement(share, { itemName: 'Tent' });
  });

  test('deleting a proposal withdraws it', async () => {
    const { sender, recipient, original, incoming } = await createProposal();

    await pushChanges(sender, buildDeletion(original));

    expectTombstone(await pullRecord(recipient, incoming));
    expect(await pullNotificationKinds(recipient)).toEqual([
      'borrowing_deleted',
    ]);
  });
});

describe('confirming', () => {
  test('confirms both copies and keeps updatedAt', async () => {
    const share = await createConfirmedBorrowing();

    await expectAgreement(share, {
      syncState: 'confirmed',
      updatedAt: share.original.record.updatedAt,
    });
  });

  test('notifies the creator once, however often it is repeated', async () => {
    const { sender, recipient, original, incoming } =
      await createConfirmedBorrowing();

    await confirmProposal(recipient, incoming).expect(200);

    expect(await pullNotificationKinds(sender)).toEqual([
      'borrowing_confirmed',
    ]);
    expect(getSharingPushes(sender)).toEqual([
      { type: 'borrowing:updated', id: original.record.id },
    ]);
  });

  test('is refused when the creator has edited the proposal', async () => {
    const share = await createProposal();
    await pushChanges(share.sender, buildEdit(share.original, { note: 'New' }));

    const response = await confirmProposal(share.recipient, share.incoming);

    expect(response.status).toBe(409);
    expect(response.body.error.code).toBe('version_conflict');
    await expectAgreement(share, { syncState: 'proposed', note: 'New' });
  });

  test('is refused when an older offline edit has changed the version on screen', async () => {
    const { sender, recipient, original } = await createProposal();
    const offlineEdit = buildEdit(original, { itemName: 'Car' });
    await pushChanges(sender, buildEdit(original, { note: 'Later' }));
    const displayedProposal = await pullProposal(recipient);
    await pushChanges(sender, offlineEdit);

    const response = await confirmProposal(recipient, displayedProposal);

    expect(response.status).toBe(409);
  });
});

describe.each([
  ['confirm', confirmProposal],
  ['decline', declineProposal],
])('who may %s', (_name, answerProposal) => {
  test('the creator gets not_pending', async () => {
    const { sender, original } = await createProposal();

    const response = await answerProposal(sender, original);

    expect(response.body.error.code).toBe('not_pending');
  });

  test('a stranger gets 404', async () => {
    const share = await createProposal();

    await answerProposal(await createTestUser(server), share.incoming).expect(
      404,
    );

    await expectAgreement(share, { syncState: 'proposed' });
  });
});

describe('declining', () => {
  test('leaves the borrowing only with its creator, however often it is repeated', async () => {
    const share = await createProposal();

    await declineProposal(share.recipient, share.incoming).expect(200);
    await declineProposal(share.recipient, share.incoming).expect(200);

    await expectDeclined(share);
  });

  test('deleting an incoming proposal declines it', async () => {
    const share = await createProposal();

    await pushChanges(share.recipient, buildDeletion(share.incoming));

    await expectDeclined(share);
  });

  test('is refused once confirmed', async () => {
    const share = await createConfirmedBorrowing();

    await declineProposal(share.recipient, share.incoming).expect(409);

    await expectAgreement(share, { syncState: 'confirmed' });
  });

  test('a retried create does not propose again', async () => {
    const share = await createProposal();
    await declineProposal(share.recipient, share.incoming);

    const outcomes = await pushForOutcomes(share.sender, share.original);

    expect(outcomes).toEqual(['applied']);
    await expectDeclined(share);
  });

  test('a whole-record edit made before the decline does not propose again', async () => {
    const share = await createProposal();
    const { entity, record } = buildEdit(share.original, { note: 'Offline' });
    server.clock.advanceBy(1);
    await declineProposal(share.recipient, share.incoming);

    await pushChanges(share.sender, { entity, record });

    await expectDeclined(share);
  });

  test('a later edit that still carries sharedWithUserId does not propose again', async () => {
    const share = await createProposal();
    await declineProposal(share.recipient, share.incoming);

    await pushChanges(share.sender, buildEdit(share.original, { note: 'N' }));

    await expectDeclined(share);
  });

  test('the creator can share it again', async () => {
    const share = await createProposal();
    await declineProposal(share.recipient, share.incoming);

    await pushChanges(
      share.sender,
      buildEdit(share.original, { sharedWithUserId: share.recipient.id }),
    );

    const incoming = await pullProposal(share.recipient);
    await expectAgreement({ ...share, incoming }, { syncState: 'proposed' });
  });
});
