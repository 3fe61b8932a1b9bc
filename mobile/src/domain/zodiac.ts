import type { MonthDay } from './calendarDate';

// In calendar order: the sign at index n starts in month n + 1, on `firstDay`.
const ZODIAC_SIGNS = [
  {
    name: 'Aquarius',
    firstDay: 20,
    text: 'Send the odd idea you had at midnight. They’ll love it.',
  },
  {
    name: 'Pisces',
    firstDay: 19,
    text: 'Always listening to others. Ask how they are, twice.',
  },
  {
    name: 'Aries',
    firstDay: 21,
    text: 'Say yes to the last-minute plan, and cheer loudly.',
  },
  {
    name: 'Taurus',
    firstDay: 20,
    text: 'Good food, the usual table and no rush at all.',
  },
  {
    name: 'Gemini',
    firstDay: 21,
    text: 'Bring a story, and let the conversation wander.',
  },
  {
    name: 'Cancer',
    firstDay: 21,
    text: 'Remembers the little details. Remember one of theirs.',
  },
  {
    name: 'Leo',
    firstDay: 23,
    text: 'Tell them you’re proud of them, and say it out loud.',
  },
  {
    name: 'Virgo',
    firstDay: 23,
    text: 'Quietly helps everyone. Offer a hand before they ask.',
  },
  {
    name: 'Libra',
    firstDay: 23,
    text: 'Pick the time and the spot, so they can just enjoy it.',
  },
  {
    name: 'Scorpio',
    firstDay: 23,
    text: 'Skip the small talk, and keep what they share safe.',
  },
  {
    name: 'Sagittarius',
    firstDay: 22,
    text: 'Invite them somewhere neither of you has been.',
  },
  {
    name: 'Capricorn',
    firstDay: 22,
    text: 'Shows love by showing up. Keep the plans you make.',
  },
] as const;

export type ZodiacSign = (typeof ZODIAC_SIGNS)[number];

export function getZodiacSign({ month, day }: MonthDay): ZodiacSign {
  const startingSign = ZODIAC_SIGNS[month - 1];
  const endingSign = ZODIAC_SIGNS.at(month - 2);
  if (!startingSign || !endingSign) {
    throw new RangeError(`month must be between 1 and 12, received ${month}`);
  }
  return day >= startingSign.firstDay ? startingSign : endingSign;
}
