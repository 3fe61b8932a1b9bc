import { describe, expect, test } from 'vitest';

import {
  createChangeBuilders,
  pullChanges,
  pullLiveChanges,
  pullRecord,
  pushChanges,
  pushForOutcomes,
} from '../support/changes.js';
import { createLinkedUsers } from '../support/links.js';
import { useTestServer } from '../support/server.js';
import {
  createSharingFixtures,
  pullCopies,
  pullNotifications,
  pullOnlyChange,
  unlinkUsers,
} from '../support/sharing.js';

const server = useTestServer();
const { buildCreate, buildEdit, buildDeletion } = createChangeBuilders(server);
const { createSharedLoveRec, getSharingPushes } = createSharingFixtures(server);

describe('sharing a loveRec', () => {
  test('a loveRec about a linked friend is private by default', async () => {
    const { sender, recipient, senderFriendId } =
      await createLinkedUsers(server);

    await pushChanges(
      sender,
      buildCreate('loveRec', { friendId: senderFriendId }),
    );

    expect(await pullLiveChanges(recipient, 'loveRec')).toEqual([]);
  });

  test('gives the friend a confirmed copy with direction and about reversed, and its own status', async () => {
    const users = await createLinkedUsers(server);
    const loveRec = buildCreate('loveRec', {
      friendId: users.senderFriendId,
      sharedWithUserId: users.recipient.id,
      status: 'liked',
    });

    await pushChanges(users.sender, loveRec);

    const { record } = await pullOnlyChange(users.recipient, 'loveRec');
    expect(record).toMatchObject({
      friendId: users.recipientFriendId,
      title: 'Piranesi',
      direction: 'received',
      about: 'friend',
      status: 'new',
      syncState: 'confirmed',
      isIncoming: true,
    });
  });

  test('a share that loses to a later write makes the record be pulled again', async () => {
    const { sender, recipient, senderFriendId } =
      await createLinkedUsers(server);
    const loveRec = buildCreate('loveRec', { friendId: senderFriendId });
    const share = buildEdit(loveRec, { sharedWithUserId: recipient.id });
    await pushChanges(
      sender,
      loveRec,
      buildEdit(loveRec, { sharedWithUserId: null }),
    );
    const { cursor } = await pullChanges(sender);

    await pushChanges(sender, share);

    expect((await pullChanges(sender, cursor)).changes).toMatchObject([
      { record: { id: loveRec.record.id, sharedWithUserId: null } },
    ]);
  });

  test('notifies the friend once, also after a retry', async () => {
    const { sender, recipient, original, incoming } =
      await createSharedLoveRec();

    await pushChanges(sender, original);

    const { id } = incoming.record;
    expect(await pullNotifications(recipient)).toMatchObject([
      { kind: 'love_rec_shared', title: 'Piranesi', recordId: id },
    ]);
    expect(getSharingPushes(recipient)).toEqual([
      { type: 'loveRec:shared', id },
    ]);
  });
});

describe('editing a shared loveRec', () => {
  test("the sender's edit reaches the copy and keeps its status", async () => {
    const { sender, recipient, original, incoming } =
      await createSharedLoveRec();
    const titleEdit = buildEdit(original, { title: 'Circe' });
    const { entity, record } = buildEdit(incoming, { status: 'tried' });
    await pushChanges(recipient, { entity, record });

    await pushChanges(sender, titleEdit);

    expect(await pullRecord(recipient, incoming)).toMatchObject({
      title: 'Circe',
      status: 'tried',
    });
  });

  test.each([{ title: 'Circe' }, { category: 'film' }, { note: 'Edited' }])(
    'the recipient cannot write %o',
    async fields => {
      const { recipient, incoming } = await createSharedLoveRec();

      const outcomes = await pushForOutcomes(
        recipient,
        buildEdit(incoming, fields),
      );

      expect(outcomes).toEqual(['field_not_writable']);
    },
  );

  test("the recipient's status leaves no trace for the sender", async () => {
    const { sender, recipient, incoming } = await createSharedLoveRec();
    const { cursor } = await pullChanges(sender);

    await pushChanges(recipient, buildEdit(incoming, { status: 'liked' }));

    expect((await pullChanges(sender, cursor)).changes).toEqual([]);
  });

  test("the sender's status leaves no trace for the recipient, also in a whole-record edit", async () => {
    const { sender, recipient, original } = await createSharedLoveRec();
    const { cursor } = await pullChanges(recipient);
    const { entity, record } = buildEdit(original, { status: 'liked' });

    await pushChanges(sender, { entity, record });

    expect((await pullChanges(recipient, cursor)).changes).toEqual([]);
  });
});

describe('ending a share', () => {
  test('deleting leaves the other copy unlinked', async () => {
    const { sender, recipient, original, incoming } =
      await createSharedLoveRec();

    await pushChanges(sender, buildDeletion(original));

    expect((await pullRecord(recipient, incoming))?.syncState).toBe('unlinked');
  });

  test('an edit that switches Share off does not reach the other copy', async () => {
    const share = await createSharedLoveRec();

    await pushChanges(
      share.sender,
      buildEdit(share.original, { sharedWithUserId: null, note: 'Private' }),
    );

    expect(await pullCopies(share)).toMatchObject({
      senderCopy: { syncState: 'local', note: 'Private' },
      recipientCopy: { syncState: 'unlinked', note: '' },
    });
  });

  test('the recipient can edit an unlinked copy', async () => {
    const share = await createSharedLoveRec();
    await unlinkUsers(share);

    await pushChanges(
      share.recipient,
      buildEdit(share.incoming, { title: 'Circe' }),
    );

    expect(await pullCopies(share)).toMatchObject({
      senderCopy: { syncState: 'unlinked', title: 'Piranesi' },
      recipientCopy: { syncState: 'unlinked', title: 'Circe' },
    });
  });

  test('switching Share off and on leaves the recipient one copy, with its status', async () => {
    const { sender, recipient, original, incoming } =
      await createSharedLoveRec();
    await pushChanges(recipient, buildEdit(incoming, { status: 'liked' }));
    const shareOff = buildEdit(original, { sharedWithUserId: null });
    const shareOn = buildEdit(original, { sharedWithUserId: recipient.id });
    server.clock.advanceBy(1);

    await pushChanges(sender, shareOff);
    await pushChanges(sender, shareOn);

    expect((await pullOnlyChange(recipient, 'loveRec')).record).toMatchObject({
      syncState: 'confirmed',
      status: 'liked',
    });
  });
});
