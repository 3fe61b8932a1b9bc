import type { LoveRec } from '../../src/schemas/records/loveRec.js';
import { FRIENDS } from './friends.js';
import { getSharingFields, type Members } from './members.js';
import type { Member, Person, SampleWriter } from './sampleWriter.js';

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
