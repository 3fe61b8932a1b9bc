import { getNoteExcerpt } from '../../src/domain/noteExcerpt';

test('splits a short note around the match', () => {
  expect(getNoteExcerpt('Half marathon in April', 'MARA')).toEqual({
    prefix: 'Half ',
    match: 'mara',
    suffix: 'thon in April',
  });
});

test('shortens a long prefix at a word boundary', () => {
  const { prefix } = getNoteExcerpt(
    'We talked for hours about the trip to Lisbon',
    'lisbon',
  );

  expect(prefix).toBe('…the trip to ');
});

test.each([
  ['an accented letter', 'Tea at the café', 'cafe', 'café'],
  ['a combining accent', 'Tea at the cafe\u0301 today', 'cafe', 'cafe\u0301'],
  ['a letter that folds to two', 'Große Straße in Köln', 'koln', 'Köln'],
  ['an emoji', '🎉🎉 New job', 'job', 'job'],
  ['text without spaces', '来週は東京で会う', '東京', '東京'],
])(
  'finds the match in a note with %s',
  (_description, note, query, expectedMatch) => {
    expect(getNoteExcerpt(note, query).match).toBe(expectedMatch);
  },
);

test('returns the start of a note that does not contain the query', () => {
  expect(getNoteExcerpt('Ramen', 'sushi')).toEqual({
    prefix: '',
    match: '',
    suffix: 'Ramen',
  });
});
