import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { selectRecords } from '../../src/db/recordQueries.js';
import { isLive } from '../../src/db/records.js';
import { borrowings } from '../../src/db/schema/records.js';
import {
  confirmBorrowing,
  declineBorrowing,
} from '../../src/services/borrowings/proposals.js';
import { FRIENDS } from './friends.js';
import { getSharingFields, type Members } from './members.js';
import type { Member, Person, SampleWriter } from './sampleWriter.js';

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
