import { randomUUID } from 'node:crypto';

import { inArray, sql } from 'drizzle-orm';

import type { Dependencies } from '../../src/core/dependencies.js';
import { users } from '../../src/db/schema/users.js';
import type { LinkRequest } from '../../src/schemas/records/linkRequest.js';
import {
  findOrCreateUser,
  updateAccount,
} from '../../src/services/account/users.js';
import { sendGesture } from '../../src/services/gestures.js';
import { unlinkFriend } from '../../src/services/links/linkedFriends.js';
import { acceptLinkRequest } from '../../src/services/links/resolveRequest.js';
import { sendLinkRequest } from '../../src/services/links/sendRequest.js';
import { addBorrowings } from './borrowings.js';
import { FRIENDS, getFriendId } from './friends.js';
import { addLoveRecs } from './loveRecs.js';
import type { Members } from './members.js';
import { addPersonalRecords, SIGN_UP_DAY } from './personalRecords.js';
import { type Member, type Person, SampleWriter } from './sampleWriter.js';

const ALEX = { name: 'Alex Rivera', phone: '+12025550123' };

export const TEST_LOGINS = [
  { ...ALEX, description: 'a full account' },
  { ...FRIENDS.noor, description: 'has asked to link with Alex' },
  { ...FRIENDS.jun, description: 'linked with Alex' },
];

async function createMember(
  writer: SampleWriter,
  { name, phone }: Person,
  birthday: string | null,
): Promise<Member> {
  const dependencies = writer.getDependencies(SIGN_UP_DAY);
  const { id } = await findOrCreateUser(dependencies, phone);
  await updateAccount(dependencies, id, {
    displayName: name,
    birthday,
    shareBirthday: birthday !== null,
  });
  return { name, phone, userId: id };
}

async function createMembers(writer: SampleWriter): Promise<Members> {
  return {
    alex: await createMember(writer, ALEX, '1993-06-20'),
    amira: await createMember(writer, FRIENDS.amira, writer.getDate(75, -30)),
    jun: await createMember(writer, FRIENDS.jun, writer.getDate(3, -32)),
    luca: await createMember(writer, FRIENDS.luca, null),
    maya: await createMember(writer, FRIENDS.maya, writer.getDate(130, -33)),
    noor: await createMember(writer, FRIENDS.noor, writer.getDate(48, -31)),
    priya: await createMember(writer, FRIENDS.priya, writer.getDate(205, -34)),
    sam: await createMember(writer, FRIENDS.sam, null),
    theo: await createMember(writer, FRIENDS.theo, null),
    yara: await createMember(writer, FRIENDS.yara, writer.getDate(290, -28)),
  };
}

function requestLink(
  writer: SampleWriter,
  dayOffset: number,
  sender: Member,
  recipient: Member,
): Promise<LinkRequest> {
  return sendLinkRequest(writer.getDependencies(dayOffset), sender.userId, {
    friendId: getFriendId(recipient),
  });
}

async function writeSamples(writer: SampleWriter): Promise<void> {
  const members = await createMembers(writer);
  const { alex, jun, luca, maya, noor, priya, sam, theo, yara } = members;
  await addPersonalRecords(writer, alex);

  const linkedMembers = [jun, luca, maya, priya, sam, theo, yara];
  for (const member of [noor, ...linkedMembers]) {
    await writer.pushRecords(member, SIGN_UP_DAY, 'friend', [
      {
        ...ALEX,
        id: getFriendId(ALEX),
        intervalDays: 30,
        createdDate: writer.getDate(-10),
      },
    ]);
  }
  for (const member of linkedMembers) {
    const { id } = await requestLink(writer, SIGN_UP_DAY, member, alex);
    await acceptLinkRequest(
      writer.getDependencies(SIGN_UP_DAY),
      { ownerId: alex.userId, id },
      {},
    );
  }
  await addBorrowings(writer, members);
  await addLoveRecs(writer, members);

  // Leaves the borrowing shared with Luca in the `unlinked` state.
  await unlinkFriend(writer.getDependencies(-1), {
    ownerId: alex.userId,
    id: getFriendId(luca),
  });
  await requestLink(writer, -1, alex, luca);
  await requestLink(writer, -0.2, noor, alex);

  const gestures = [
    [maya, 'love_surge', -3],
    [jun, 'thinking_of_you', -1],
    [priya, 'hug', -2 / 24],
  ] as const;
  for (const [sender, kind, dayOffset] of gestures) {
    await sendGesture(writer.getDependencies(dayOffset), sender.userId, {
      id: randomUUID(),
      friendId: getFriendId(ALEX),
      kind,
    });
  }
}

/** Adds the sample accounts in one transaction, unless the database already has any of them. */
export async function addSampleAccounts(
  dependencies: Omit<Dependencies, 'notifier'>,
): Promise<void> {
  const { $client } = dependencies.database;
  await dependencies.database.transaction(async transaction => {
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext('samples'))`,
    );
    const phones = [ALEX, ...Object.values(FRIENDS)].map(
      person => person.phone,
    );
    if ((await transaction.$count(users, inArray(users.phone, phones))) > 0) {
      return;
    }
    await writeSamples(
      new SampleWriter({
        ...dependencies,
        // The services' own transactions become savepoints of this one.
        database: Object.assign(transaction, { $client }),
        notifier: {
          publishChanges: () => Promise.resolve(),
          disconnectSessions: () => undefined,
        },
      }),
    );
  });
}
