import { getZodiacSign } from '../../src/domain/zodiac';

test.each([
  [1, 19, 'Capricorn', 'Aquarius'],
  [2, 18, 'Aquarius', 'Pisces'],
  [3, 20, 'Pisces', 'Aries'],
  [4, 19, 'Aries', 'Taurus'],
  [5, 20, 'Taurus', 'Gemini'],
  [6, 20, 'Gemini', 'Cancer'],
  [7, 22, 'Cancer', 'Leo'],
  [8, 22, 'Leo', 'Virgo'],
  [9, 22, 'Virgo', 'Libra'],
  [10, 22, 'Libra', 'Scorpio'],
  [11, 21, 'Scorpio', 'Sagittarius'],
  [12, 21, 'Sagittarius', 'Capricorn'],
])(
  'in month %i, day %i ends %s and the next starts %s',
  (month, lastDay, ...expected) => {
    expect(
      [lastDay, lastDay + 1].map(day => getZodiacSign({ month, day }).name),
    ).toEqual(expected);
  },
);

test('rejects a month outside 1 to 12', () => {
  expect(() => getZodiacSign({ month: 0, day: 1 })).toThrow('received 0');
});
