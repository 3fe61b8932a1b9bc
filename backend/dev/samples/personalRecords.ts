import { FRIENDS, getFriendId, type SampleFriend } from './friends.js';
import { OLDER_CONTACTS } from './olderContacts.js';
import type { Member, SampleWriter } from './sampleWriter.js';

/** The day offset at which the sample accounts were created. */
export const SIGN_UP_DAY = -420;

function buildFriend(writer: SampleWriter, friend: SampleFriend): object {
  const { name, phone, intervalDays, showZodiac, isReachOutEnabled } = friend;
  return {
    id: getFriendId(friend),
    name,
    phone,
    intervalDays,
    showZodiac,
    isReachOutEnabled,
    createdDate: writer.getDate(
      friend.contactCount > 0 ? SIGN_UP_DAY : -friend.lastContactDaysAgo,
    ),
    archivedAt: friend.isArchived ? writer.getTime(-100).toISOString() : null,
  };
}

function buildContacts(writer: SampleWriter, friend: SampleFriend): object[] {
  // Each friend starts at another note, so that their logs differ.
  const noteOffset = Object.values<SampleFriend>(FRIENDS).indexOf(friend) * 7;
  const gapDays = Math.round(friend.intervalDays * 0.9);
  return Array.from({ length: friend.contactCount }, (_, index) => {
    const [type, mood, note] =
      friend.latestContacts[index] ??
      OLDER_CONTACTS[(noteOffset + index) % OLDER_CONTACTS.length] ??
      [];
    const dayOffset = -friend.lastContactDaysAgo - index * gapDays;
    return {
      friendId: getFriendId(friend),
      at: writer.getTime(dayOffset).toISOString(),
      localDate: writer.getDate(dayOffset),
      type,
      mood,
      note,
    };
  });
}

const SPECIAL_DATES = [
  { friend: FRIENDS.sam, kind: 'friendiversary', inDays: 11, yearCount: 10 },
  { friend: FRIENDS.tomas, kind: 'birthday', inDays: 26, yearCount: 35 },
  { friend: FRIENDS.amira, kind: 'other', label: 'Thesis defence', inDays: 33 },
  { friend: FRIENDS.elin, kind: 'birthday', inDays: 62 },
  { friend: FRIENDS.jun, kind: 'other', label: 'Half marathon', inDays: 90 },
  { friend: FRIENDS.vikram, kind: 'birthday', inDays: 118, yearCount: 41 },
  { friend: FRIENDS.sofia, kind: 'birthday', inDays: 160, yearCount: 29 },
  { friend: FRIENDS.maya, kind: 'friendiversary', inDays: 240, yearCount: 7 },
];

export async function addPersonalRecords(
  writer: SampleWriter,
  owner: Member,
): Promise<void> {
  const friends: SampleFriend[] = Object.values(FRIENDS);
  await writer.pushRecords(
    owner,
    SIGN_UP_DAY,
    'friend',
    friends.map(friend => buildFriend(writer, friend)),
  );
  await writer.pushRecords(
    owner,
    -1,
    'connect',
    friends.flatMap(friend => buildContacts(writer, friend)),
  );

  const specialDates = SPECIAL_DATES.map(
    ({ friend, inDays, yearCount, ...fields }) => {
      const [year, month, day] = writer
        .getDate(inDays, -(yearCount ?? 0))
        .split('-')
        .map(Number);
      return {
        ...fields,
        friendId: getFriendId(friend),
        year: yearCount ? year : null,
        month,
        day,
        leadDays: 3,
      };
    },
  );
  await writer.pushRecords(owner, -1, 'specialDate', specialDates);
}
