import { describe, expect, test } from 'vitest';

import {
  createChangeBuilders,
  expectTombstone,
  pullRecord,
  pushChanges,
  pushForOutcomes,
} from '../support/changes.js';
import { useTestServer } from '../support/server.js';
import {
  createSharingFixtures,
  expectAgreement,
  pullCopies,
  pullNotificationKinds,
  pullNotifications,
} from '../support/sharing.js';

const server = useTestServer();
const { buildCreate, buildEdit, buildDeletion } = createChangeBuilders(server);
const { createConfirmedBorrowing, getSharingPushes } =
  createSharingFixtures(server);

describe('editing a confirmed borrowing', () => {
  test("notifies the other member of the old and new terms, from that member's side", async () => {
    const share = await createConfirmedBorrowing();

    await pushChanges(
      share.sender,
      buildEdit(share.original, { itemName: 'Stove' }),
    );

    await expectAgreement(share, { itemName: 'Stove' });
    expect(await pullNotifications(share.recipient)).toMatchObject([
      {
        kind: 'borrowing_edited',
        fromUserId: share.sender.id,
        friendId: share.recipientFriendId,
        recordId: share.incoming.record.id,
        terms: { itemName: 'Stove', direction: 'borrowed' },
        previousTerms: { itemName: 'Tent', direction: 'borrowed' },
      },
    ]);
  });

  test("the recipient's change of direction is reversed for the creator", async () => {
    const share = await createConfirmedBorrowing();

    await pushChanges(
      share.recipient,
      buildEdit(share.incoming, { direction: 'lent' }),
    );

    await expectAgreement(share, { direction: 'borrowed' });
  });

  test('Mark returned and its undo reach the other member', async () => {
    const share = await createConfirmedBorrowing();

    await pushChanges(
      share.sender,
      buildEdit(share.original, { status: 'returned' }),
    );
    await expectAgreement(share, { status: 'returned' });
    await pushChanges(
      share.sender,
      buildEdit(share.original, { status: 'open' }),
    );

    await expectAgreement(share, { status: 'open' });
    expect(await pullNotificationKinds(share.recipient)).toEqual([
      'borrowing_returned',
      'borrowing_reopened',
    ]);
  });

  test('a retried edit notifies nobody', async () => {
    const { sender, recipient, original } = await createConfirmedBorrowing();
    const edit = buildEdit(original, { note: 'Once' });
    await pushChanges(sender, edit);
    const pushes = getSharingPushes(recipient);

    expect(await pushForOutcomes(sender, edit)).toEqual(['applied']);
    expect(getSharingPushes(recipient)).toEqual(pushes);
  });

  test('its friend cannot be changed', async () => {
    const { sender, original } = await createConfirmedBorrowing();
    const friend = buildCreate('friend');
    const move = buildEdit(original, { friendId: friend.record.id });

    expect(await pushForOutcomes(sender, friend, move)).toEqual([
      'applied',
      'field_not_writable',
    ]);
  });
});

describe('both members editing offline', () => {
  test('a stale due-date edit does not reopen a returned borrowing', async () => {
    const share = await createConfirmedBorrowing();
    await pushChanges(
      share.recipient,
      buildEdit(share.incoming, { status: 'returned' }),
    );

    await pushChanges(
      share.sender,
      buildEdit(share.original, { dueDate: '2027-04-01' }),
    );

    await expectAgreement(share, { status: 'returned', dueDate: '2027-04-01' });
  });

  test('the earlier edit of a field is superseded when it arrives last', async () => {
    const share = await createConfirmedBorrowing();
    const earlierEdit = buildEdit(share.original, { note: 'Earlier' });
    await pushChanges(
      share.recipient,
      buildEdit(share.incoming, { note: 'Later' }),
    );

    const outcomes = await pushForOutcomes(share.sender, earlierEdit);

    expect(outcomes).toEqual(['superseded']);
    await expectAgreement(share, { note: 'Later' });
  });

  test('an earlier edit of another field is merged when it arrives last', async () => {
    const share = await createConfirmedBorrowing();
    const earlierEdit = buildEdit(share.original, { itemName: 'Stove' });
    await pushChanges(
      share.recipient,
      buildEdit(share.incoming, { note: 'Later' }),
    );

    await pushChanges(share.sender, earlierEdit);

    await expectAgreement(share, { itemName: 'Stove', note: 'Later' });
  });

  test('a later edit that keeps the value still beats an earlier one', async () => {
    const share = await createConfirmedBorrowing();
    const earlierEdit = buildEdit(share.original, { itemName: 'Stove' });
    await pushChanges(
      share.recipient,
      buildEdit(share.incoming, { itemName: 'Tent' }),
    );

    await pushChanges(share.sender, earlierEdit);

    await expectAgreement(share, { itemName: 'Tent' });
  });

  test('an edit that arrives after the other member deleted stays private', async () => {
    const share = await createConfirmedBorrowing();
    const offlineEdit = buildEdit(share.original, { note: 'Offline' });
    await pushChanges(share.recipient, buildDeletion(share.incoming));

    await pushChanges(share.sender, offlineEdit);

    const { senderCopy, recipientCopy } = await pullCopies(share);
    expect(senderCopy).toMatchObject({
      note: 'Offline',
      syncState: 'unlinked',
    });
    expectTombstone(recipientCopy);
  });
});

describe('deleting a confirmed borrowing', () => {
  test('leaves the other copy unlinked and notifies its owner', async () => {
    const { sender, recipient, original, incoming } =
      await createConfirmedBorrowing();

    await pushChanges(sender, buildDeletion(original));

    expect(await pullRecord(recipient, incoming)).toMatchObject({
      syncState: 'unlinked',
      sharedWithUserId: null,
    });
    expect(await pullNotificationKinds(recipient)).toEqual([
      'borrowing_deleted',
    ]);
  });

  test('a Mark returned earlier in the same batch still reaches the other copy', async () => {
    const { sender, recipient, original, incoming } =
      await createConfirmedBorrowing();

    await pushChanges(
      sender,
      buildEdit(original, { status: 'returned' }),
      buildDeletion(original),
    );

    expect(await pullRecord(recipient, incoming)).toMatchObject({
      status: 'returned',
      syncState: 'unlinked',
    });
  });
});
