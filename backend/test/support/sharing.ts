import { expect } from 'vitest';

import {
  type Change,
  createChangeBuilders,
  pullLiveChanges,
  pullRecord,
  pushChanges,
} from './changes.js';
import { createLinkedUsers } from './links.js';
import type { TestServer } from './server.js';
import type { TestUser } from './users.js';

type LinkedUsers = Awaited<ReturnType<typeof createLinkedUsers>>;

export interface Share extends LinkedUsers {
  /** The change that created the sender's copy. */
  original: Change;
  /** The recipient's copy, as first pulled. */
  incoming: Change;
}

export async function pullOnlyChange(user: TestUser, entity: string) {
  const changes = await pullLiveChanges(user, entity);
  expect(changes).toHaveLength(1);
  return changes[0] as Change;
}

export async function pullProposal(user: TestUser) {
  const changes = await pullLiveChanges(user, 'borrowing');
  const proposals = changes.filter(
    ({ record }) => record.isIncoming && record.syncState === 'proposed',
  );
  expect(proposals).toHaveLength(1);
  return proposals[0] as Change;
}

export async function pullNotifications(user: TestUser) {
  const changes = await pullLiveChanges(user, 'inboxNotification');
  return changes
    .map(change => change.record)
    .filter(record => record.kind !== 'link_accepted');
}

export async function pullNotificationKinds(user: TestUser) {
  return (await pullNotifications(user)).map(record => record.kind);
}

export function confirmProposal(user: TestUser, { record }: Change) {
  return user.post(`/borrowings/${record.id}/confirm`, {
    updatedAt: record.updatedAt,
  });
}

export function declineProposal(user: TestUser, { record }: Change) {
  return user.post(`/borrowings/${record.id}/decline`);
}

export function unlinkUsers({ sender, senderFriendId }: LinkedUsers) {
  return sender.delete(`/friends/${senderFriendId}/link`).expect(200);
}

export async function relinkUsers(users: LinkedUsers) {
  const { body } = await users.sender
    .post('/links', { friendId: users.senderFriendId })
    .expect(200);
  await users.recipient
    .post(`/links/${body.id}/accept`, { friendId: users.recipientFriendId })
    .expect(200);
}

export async function pullCopies(share: Share) {
  return {
    senderCopy: await pullRecord(share.sender, share.original),
    recipientCopy: await pullRecord(share.recipient, share.incoming),
  };
}

/** Both copies of a borrowing hold `expected`, and the same terms with opposite directions. */
export async function expectAgreement(share: Share, expected: object) {
  const { senderCopy, recipientCopy } = await pullCopies(share);
  expect(senderCopy).toMatchObject(expected);
  expect(recipientCopy).toEqual({
    ...senderCopy,
    id: share.incoming.record.id,
    updatedAt: expect.any(String),
    friendId: share.recipientFriendId,
    direction: senderCopy?.direction === 'lent' ? 'borrowed' : 'lent',
    sharedWithUserId: senderCopy?.sharedWithUserId ? share.sender.id : null,
    isIncoming: true,
  });
}

export function createSharingFixtures(server: TestServer) {
  const { buildCreate } = createChangeBuilders(server);

  function buildShare(entity: 'borrowing' | 'loveRec', users: LinkedUsers) {
    return buildCreate(entity, {
      friendId: users.senderFriendId,
      sharedWithUserId: users.recipient.id,
    });
  }

  async function createShare(entity: 'borrowing' | 'loveRec'): Promise<Share> {
    const users = await createLinkedUsers(server);
    const original = buildShare(entity, users);
    await pushChanges(users.sender, original);
    const incoming = await pullOnlyChange(users.recipient, entity);
    return { ...users, original, incoming };
  }

  return {
    buildShare,
    createProposal: () => createShare('borrowing'),
    createSharedLoveRec: () => createShare('loveRec'),
    createConfirmedBorrowing: async () => {
      const share = await createShare('borrowing');
      await confirmProposal(share.recipient, share.incoming).expect(200);
      return share;
    },
    getSharingPushes: (user: TestUser) =>
      server.pushSender
        .getPayloads(user.pushToken)
        .filter(payload => !payload.type.startsWith('link:')),
  };
}
