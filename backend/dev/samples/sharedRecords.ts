import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { selectRecords } from '../../src/db/recordQueries.js';
import { isLive } from '../../src/db/records.js';
import { borrowings } from '../../src/db/schema/records.js';
import type { LoveRec } from '../../src/schemas/records/loveRec.js';
import {
  confirmBorrowing,
  declineBorrowing,
} from '../../src/services/borrowings/proposals.js';
import { FRIENDS, getFriendId } from './friends.js';
import type { Member, Person, SampleWriter } from './sampleWriter.js';

export type Members = Record<
  | 'alex'
  | 'amira'
  | 'jun'
  | 'luca'
  | 'maya'
  | 'noor'
  | 'priya'
  | 'sam'
  | 'theo'
  | 'yara',
  Member
>;

interface SampleBorrowing {
  owner: Member;
  /** The borrowing is shared when this is a Member. */
  friend: Person | Member;
  day: number;
  dueDay?: number;
  itemName?: string;
  amountMinor?: number;
  currency?: string;
  note?: string;
  direction?: 'borrowed';
  status?: 'returned';
  response?: 'confirm' | 'decline';
}

function listBorrowings({
  alex,
  jun,
  luca,
  maya,
  priya,
  sam,
  theo,
}: Members): SampleBorrowing[] {
  const { elin, noor, sofia, tomas } = FRIENDS;
  const owner = alex;
  return [
    {
      owner,
      friend: sofia,
      day: -150,
      itemName: 'Tent',
      direction: 'borrowed',
      status: 'returned',
    },
    {
      owner,
      friend: jun,
      day: -120,
      amountMinor: 3500,
      currency: 'EUR',
      note: 'Climbing pass',
      status: 'returned',
      response: 'confirm',
    },
    {
      owner,
      friend: luca,
      day: -100,
      itemName: 'Pasta machine',
      direction: 'borrowed',
      response: 'confirm',
    },
    {
      owner,
      friend: theo,
      day: -85,
      itemName: 'Blue Train LP',
      response: 'decline',
    },
    { owner, friend: elin, day: -70, itemName: 'Cordless drill' },
    {
      owner,
      friend: noor,
      day: -63,
      amountMinor: 3000,
      currency: 'JPY',
      note: 'Train fare',
    },
    {
      owner,
      friend: maya,
      day: -40,
      dueDay: -7,
      itemName: 'Piranesi',
      response: 'confirm',
    },
    {
      owner: sam,
      friend: alex,
      day: -22,
      amountMinor: 1800,
      currency: 'EUR',
      note: 'Pizza night',
      response: 'confirm',
    },
    {
      owner,
      friend: tomas,
      day: -14,
      amountMinor: 2250,
      currency: 'EUR',
      note: 'Taxi home',
    },
    {
      owner: priya,
      friend: alex,
      day: -9,
      itemName: 'Camping stove',
      response: 'confirm',
    },
    {
      owner,
      friend: jun,
      day: -2,
      dueDay: 20,
      amountMinor: 4200,
      currency: 'EUR',
      note: 'Concert ticket',
    },
    { owner: sam, friend: alex, day: -1, dueDay: 27, itemName: 'Catan' },
  ];
}

function getSharingFields(friend: Person | Member): {
  friendId: string;
  sharedWithUserId: string | null;
} {
  return {
    friendId: getFriendId(friend),
    sharedWithUserId: 'userId' in friend ? friend.userId : null,
  };
}

async function addBorrowing(
  writer: SampleWriter,
  { owner, friend, day, dueDay, response, ...terms }: SampleBorrowing,
): Promise<void> {
  const id = randomUUID();
  await writer.pushRecords(owner, day, 'borrowing', [
    {
      id,
      direction: 'lent',
      status: 'open',
      kind: terms.itemName ? 'item' : 'money',
      date: writer.getDate(day),
      dueDate: dueDay === undefined ? null : writer.getDate(dueDay),
      ...getSharingFields(friend),
      ...terms,
    },
  ]);
  if (!response) {
    return;
  }
  const dependencies = writer.getDependencies(day);
  const [copy] = await selectRecords(
    dependencies.database,
    'borrowing',
    eq(borrowings.counterpartId, id),
  );
  if (!isLive(copy)) {
    throw new Error(`Sample borrowing ${id} has no mirrored copy`);
  }
  await (response === 'confirm'
    ? confirmBorrowing(dependencies, copy.ownerId, copy.id, copy.updatedAt)
    : declineBorrowing(dependencies, copy.ownerId, copy.id));
}

export async function addBorrowings(
  writer: SampleWriter,
  members: Members,
): Promise<void> {
  for (const borrowing of listBorrowings(members)) {
    await addBorrowing(writer, borrowing);
  }
}

type SampleLoveRec = [
  owner: Member,
  friend: Person | Member,
  type: LoveRec['type'],
  direction: LoveRec['direction'],
  category: LoveRec['category'],
  status: LoveRec['status'],
  title: string,
  note: string,
];

function listLoveRecs({ alex, jun, maya, priya }: Members): SampleLoveRec[] {
  return [
    [
      alex,
      FRIENDS.jun,
      'love',
      'received',
      'other',
      'liked',
      'Sour cherry anything',
      'Birthday idea.',
    ],
    [
      alex,
      FRIENDS.tomas,
      'rec',
      'received',
      'music',
      'tried',
      'Buena Vista Social Club',
      'For slow Sundays.',
    ],
    [
      alex,
      maya,
      'rec',
      'given',
      'book',
      'liked',
      'Piranesi',
      'Go in knowing nothing.',
    ],
    [alex, jun, 'love', 'given', 'place', 'liked', 'The lido at dusk', ''],
    [
      alex,
      FRIENDS.maya,
      'love',
      'received',
      'other',
      'new',
      'Yellow tulips',
      '',
    ],
    [
      priya,
      alex,
      'rec',
      'given',
      'place',
      'liked',
      'Great Falls trail',
      'Start early, bring a flask.',
    ],
    [
      alex,
      jun,
      'rec',
      'given',
      'film',
      'liked',
      'Perfect Days',
      'Quiet and lovely.',
    ],
    [maya, alex, 'love', 'given', 'music', 'liked', 'Nina Simone, live', ''],
    [
      alex,
      FRIENDS.elin,
      'rec',
      'given',
      'book',
      'new',
      'The Summer Book',
      'Made me think of your island.',
    ],
    [
      jun,
      alex,
      'rec',
      'given',
      'book',
      'liked',
      'Klara and the Sun',
      'You will finish it in a weekend.',
    ],
  ];
}

export async function addLoveRecs(
  writer: SampleWriter,
  members: Members,
): Promise<void> {
  const loveRecs = listLoveRecs(members);
  for (const [index, loveRec] of loveRecs.entries()) {
    const [owner, friend, type, direction, category, status, title, note] =
      loveRec;
    const day = (index - loveRecs.length) * 8;
    await writer.pushRecords(owner, day, 'loveRec', [
      {
        ...getSharingFields(friend),
        type,
        direction,
        about: direction === 'given' ? 'me' : 'friend',
        category,
        status,
        title,
        note,
        createdAt: writer.getTime(day).toISOString(),
      },
    ]);
  }
}
