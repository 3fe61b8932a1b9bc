import {
  capitalizeText,
  cleanLine,
  cleanNumericText,
  cleanText,
  foldText,
  formatCount,
  truncateText,
} from '../../src/domain/text';

describe('cleanText', () => {
  test.each([
    ['surrounding whitespace', ' \u00a0Maya\n', 'Maya'],
    ['U+0000', 'Ma\u0000ya', 'Maya'],
    ['unpaired surrogates', 'M\udc00a\ud83dya', 'Maya'],
    ['bidi controls', '\u202d Maya\u200f \u202c', 'Maya'],
    ['zero-width spaces', '\ufeff\u200b', ''],
  ])('removes %s', (_name, text, expected) => {
    expect(cleanText(text)).toBe(expected);
  });

  test.each(['👩🏽‍👩‍👧 ❤️', 'می\u200cخواهم', 'one\n\n\ttwo'])(
    'leaves %j unchanged',
    text => {
      expect(cleanText(text)).toBe(text);
    },
  );

  test('converts CRLF to LF', () => {
    expect(cleanText('one\r\ntwo')).toBe('one\ntwo');
  });
});

test('cleanLine joins lines with single spaces', () => {
  expect(cleanLine('Maya \r\n\u00a0Okafor')).toBe('Maya Okafor');
});

test.each(['٠١٩', '۰۱۹', '०१९', '０１９', '๐๑๙'])(
  'cleanNumericText converts %s to ASCII',
  text => {
    expect(cleanNumericText(text)).toBe('019');
  },
);

test.each([
  ['MAYA', 'maya'],
  ['Bríd', 'brid'],
  ['Bri\u0301d', 'brid'],
  ['Łukasz', 'lukasz'],
  ['Søren Weiß', 'soren weiss'],
  ['İpek Işık', 'ipek isik'],
  ['Nguyễn Đức', 'nguyen duc'],
  ['O’Brien', "o'brien"],
  ['ΝΊΚΟΣ', 'νικοσ'],
  ['مُحَمَّد', 'محمد'],
])('foldText folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('truncateText does not split a surrogate pair', () => {
  expect(truncateText('ab🌸', 3)).toBe('ab');
});

test('capitalizeText changes only the first letter', () => {
  expect(capitalizeText('every 4 weeks')).toBe('Every 4 weeks');
});

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [2000, '2,000 days'],
])('formatCount writes %i as %s', (count, expected) => {
  expect(formatCount(count, 'day')).toBe(expected);
});
