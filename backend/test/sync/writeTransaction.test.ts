import { describe, expect, test, vi } from 'vitest';

import { runWrite } from '../../src/services/runWrite.js';
import {
  createChangeBuilders,
  pullChanges,
  pullLiveChanges,
  pushChanges,
} from '../support/changes.js';
import { createLinkedUsers } from '../support/links.js';
import { useTestServer } from '../support/server.js';
import {
  createSharingFixtures,
  expectAgreement,
  pullNotificationKinds,
} from '../support/sharing.js';
import { connectSocket } from '../support/sockets.js';
import { createTestUser, signIn } from '../support/users.js';

const server = useTestServer();
const { buildCreate, buildEdit, buildDeletion } = createChangeBuilders(server);
const { buildShare, createConfirmedBorrowing, getSharingPushes } =
  createSharingFixtures(server);

describe('guarantee 3: no deadlock', () => {
  test('simultaneous edits by both members all succeed', async () => {
    const share = await createConfirmedBorrowing();

    for (let round = 1; round <= 20; round += 1) {
      await Promise.all([
        pushChanges(
          share.sender,
          buildEdit(share.original, { note: `Note ${round}` }),
        ),
        pushChanges(
          share.recipient,
          buildEdit(share.incoming, { itemName: `Item ${round}` }),
        ),
      ]);
    }

    await expectAgreement(share, { note: 'Note 20', itemName: 'Item 20' });
  });

  test('a write restarts when the affected users grow after locking', async () => {
    const user = await createTestUser(server);
    const other = await createTestUser(server);
    const findOtherUserIds = vi
      .fn<() => Promise<string[]>>()
      .mockResolvedValueOnce([])
      .mockResolvedValue([other.id]);

    const isOtherLocked = await runWrite(
      server.dependencies,
      { userId: user.id, findOtherUserIds },
      write => write.hasUser(other.id),
    );

    expect(isOtherLocked).toBe(true);
  });
});

describe('guarantee 12: side effects follow the commit', () => {
  test("sync:changed reaches the member's other device, which then pulls the change", async () => {
    const user = await createTestUser(server);
    const otherDevice = await signIn(server, user.phone);
    const { socket } = await connectSocket(server, otherDevice);
    const pulled = new Promise(resolve =>
      socket.once('sync:changed', () =>
        resolve(pullLiveChanges(otherDevice, 'friend')),
      ),
    );
    const friend = buildCreate('friend');

    await pushChanges(user, friend);

    expect(await pulled).toMatchObject([friend]);
  });

  test('a rollback writes nothing and notifies nobody', async () => {
    const user = await createTestUser(server);
    const { cursor } = await pullChanges(user);

    const failedWrite = runWrite(
      server.dependencies,
      { userId: user.id },
      async write => {
        write.addEvent({ userId: user.id, type: 'gesture:new', id: user.id });
        await write.updateUser(user.id, { displayName: 'Rolled back' });
        await write.flush();
        throw new Error('Failure before the commit');
      },
    );

    await expect(failedWrite).rejects.toThrow('Failure before the commit');
    expect(server.pushSender.getPayloads(user.pushToken)).toEqual([]);
    expect((await pullChanges(user, cursor)).changes).toEqual([]);
  });

  test('a borrowing that one batch creates and deletes never reaches the friend', async () => {
    const users = await createLinkedUsers(server);
    const { cursor } = await pullChanges(users.recipient);
    const borrowing = buildShare('borrowing', users);

    await pushChanges(users.sender, borrowing, buildDeletion(borrowing));

    expect((await pullChanges(users.recipient, cursor)).changes).toEqual([]);
    expect(getSharingPushes(users.recipient)).toEqual([]);
  });

  test('an edit that the same batch undoes notifies nobody', async () => {
    const { sender, recipient, original } = await createConfirmedBorrowing();

    await pushChanges(
      sender,
      buildEdit(original, { status: 'returned' }),
      buildEdit(original, { status: 'open' }),
    );

    expect(await pullNotificationKinds(recipient)).toEqual([]);
  });
});
