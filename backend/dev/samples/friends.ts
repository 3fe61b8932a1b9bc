import type { Connect } from '../../src/schemas/records/connect.js';

export type SampleContact = [
  type: Connect['type'],
  mood: number | null,
  note: string,
];

export interface SampleFriend {
  name: string;
  phone: string;
  intervalDays: number;
  lastContactDaysAgo: number;
  contactCount: number;
  /** Newest first. Older contacts are taken from OLDER_CONTACTS. */
  latestContacts: SampleContact[];
  showZodiac?: boolean;
  isReachOutEnabled?: boolean;
  isArchived?: boolean;
}

/** The friends of the main sample account. Every number is in the fictional 555-01xx range. */
export const FRIENDS = {
  maya: {
    name: 'Maya Okafor',
    phone: '+12025550112',
    intervalDays: 14,
    lastContactDaysAgo: 24,
    contactCount: 11,
    latestContacts: [
      [
        'call',
        4,
        'Starts the new job this month. Ask how the first week went.',
      ],
      ['meet', 5, 'Long walk by the river. She got the offer!'],
    ],
  },
  tomas: {
    name: 'Tomás Beltrán',
    phone: '+12025550118',
    intervalDays: 30,
    lastContactDaysAgo: 33,
    contactCount: 6,
    latestContacts: [
      ['meet', 4, 'Tacos and the match. His dad is home from hospital.'],
    ],
  },
  priya: {
    name: 'Priya Nair',
    phone: '+12025550113',
    intervalDays: 7,
    lastContactDaysAgo: 7,
    contactCount: 18,
    latestContacts: [
      [
        'message',
        5,
        'Photos from the camping trip. Wants to go again in spring.',
      ],
    ],
  },
  jun: {
    name: 'Jun Lee',
    phone: '+12025550116',
    intervalDays: 28,
    lastContactDaysAgo: 23,
    contactCount: 14,
    latestContacts: [
      ['meet', 5, 'Ramen after climbing. Half marathon in April.'],
      ['call', 4, 'Long talk about the move.'],
    ],
    showZodiac: true,
  },
  sam: {
    name: 'Sam Ortiz',
    phone: '+12025550110',
    intervalDays: 30,
    lastContactDaysAgo: 18,
    contactCount: 9,
    latestContacts: [['meet', 5, 'Board game night. Rematch promised.']],
  },
  amira: {
    name: 'Amira Khalil',
    phone: '+12025550114',
    intervalDays: 30,
    lastContactDaysAgo: 10,
    contactCount: 5,
    latestContacts: [['call', 4, 'Thesis is nearly done. Defence next month.']],
  },
  elin: {
    name: 'Elin Wikström',
    phone: '+12025550115',
    intervalDays: 90,
    lastContactDaysAgo: 13,
    contactCount: 3,
    latestContacts: [['meet', 4, 'Helped put up shelves in the new flat.']],
  },
  luca: {
    name: 'Luca Moretti',
    phone: '+12025550117',
    intervalDays: 30,
    lastContactDaysAgo: 15,
    contactCount: 4,
    latestContacts: [['message', 3, 'Busy at the restaurant. Try a Monday.']],
  },
  noor: {
    name: 'Noor Haddad',
    phone: '+12025550147',
    intervalDays: 60,
    lastContactDaysAgo: 18,
    contactCount: 4,
    latestContacts: [
      ['call', 5, 'Back from Tokyo with a suitcase of stationery.'],
    ],
  },
  siobhan: {
    name: 'Siobhán Kelly',
    phone: '+12025550121',
    intervalDays: 60,
    lastContactDaysAgo: 20,
    contactCount: 3,
    latestContacts: [['call', 4, 'Adopted a greyhound called Biscuit.']],
  },
  sofia: {
    name: 'Sofia Petrov',
    phone: '+12025550127',
    intervalDays: 30,
    lastContactDaysAgo: 6,
    contactCount: 5,
    latestContacts: [
      ['meet', 5, 'Pottery class. My bowl collapsed, hers did not.'],
    ],
    showZodiac: true,
  },
  tariq: {
    name: 'Tariq Aziz',
    phone: '+12025550120',
    intervalDays: 90,
    lastContactDaysAgo: 30,
    contactCount: 2,
    latestContacts: [['message', 4, 'The twins started school.']],
  },
  tess: {
    name: 'Tess Callahan',
    phone: '+12025550138',
    intervalDays: 30,
    lastContactDaysAgo: 4,
    contactCount: 6,
    latestContacts: [['call', 2, 'Rough week at work. Check in soon.']],
  },
  theo: {
    name: 'Theo Laurent',
    phone: '+12025550111',
    intervalDays: 30,
    lastContactDaysAgo: 9,
    contactCount: 7,
    latestContacts: [['meet', 4, 'Record shopping, then coffee.']],
  },
  uma: {
    name: 'Uma Raman',
    phone: '+12025550128',
    intervalDays: 60,
    lastContactDaysAgo: 11,
    contactCount: 3,
    latestContacts: [['call', 5, 'Engaged! Wedding next autumn.']],
  },
  valentina: {
    name: 'Valentina Ruiz',
    phone: '+12025550119',
    intervalDays: 90,
    lastContactDaysAgo: 41,
    contactCount: 2,
    latestContacts: [['message', 4, 'Sent her grandmother’s empanada recipe.']],
  },
  vikram: {
    name: 'Vikram Shah',
    phone: '+12025550124',
    intervalDays: 180,
    lastContactDaysAgo: 60,
    contactCount: 0,
    latestContacts: [],
    isReachOutEnabled: false,
  },
  wanjiru: {
    name: 'Wanjiru Kamau',
    phone: '+12025550122',
    intervalDays: 60,
    lastContactDaysAgo: 2,
    contactCount: 4,
    latestContacts: [['call', 5, 'The bakery opens in six weeks.']],
  },
  wren: {
    name: 'Wren Abbott',
    phone: '+12025550136',
    intervalDays: 30,
    lastContactDaysAgo: 12,
    contactCount: 3,
    latestContacts: [
      ['meet', 3, 'Quick lunch. Thinking about going freelance.'],
    ],
  },
  xavier: {
    name: 'Xavier Dubois',
    phone: '+12025550144',
    intervalDays: 180,
    lastContactDaysAgo: 75,
    contactCount: 1,
    latestContacts: [['message', 4, 'Cycling across Portugal this summer.']],
  },
  yara: {
    name: 'Yara Mansour',
    phone: '+12025550133',
    intervalDays: 14,
    lastContactDaysAgo: 1,
    contactCount: 10,
    latestContacts: [
      ['meet', 5, 'Sunrise swim. Never again. Same time next week.'],
    ],
  },
  yusuf: {
    name: 'Yusuf Demir',
    phone: '+12025550129',
    intervalDays: 90,
    lastContactDaysAgo: 25,
    contactCount: 2,
    latestContacts: [['call', 4, 'Baby is due in the spring.']],
  },
  zainab: {
    name: 'Zainab Bello',
    phone: '+12025550126',
    intervalDays: 30,
    lastContactDaysAgo: 8,
    contactCount: 4,
    latestContacts: [['message', 4, 'Swapping podcast tips.']],
  },
  zoe: {
    name: 'Zoë Fischer',
    phone: '+12025550130',
    intervalDays: 60,
    lastContactDaysAgo: 0,
    contactCount: 0,
    latestContacts: [],
  },
  owen: {
    name: 'Owen Price',
    phone: '+12025550137',
    intervalDays: 90,
    lastContactDaysAgo: 200,
    contactCount: 2,
    latestContacts: [['meet', 3, 'Leaving drinks before his move to Perth.']],
    isArchived: true,
  },
} satisfies Record<string, SampleFriend>;

/** Stable across databases, because the app chooses an avatar's colour from the id. */
export function getFriendId({ phone }: { phone: string }): string {
  return `0000000e-0000-4000-8000-0${phone.slice(1)}`;
}
