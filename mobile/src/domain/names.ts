import { formatCount, formatList, LEFT_TO_RIGHT_MARK } from './text';

export const UNKNOWN_FRIEND_NAME = 'A friend';

const LETTER_PATTERN = /\p{Letter}\p{Mark}*/u;
// Hermes has no Intl.Segmenter. This matches a flag, or a character with its modifiers and joined emoji.
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|\S(?:\p{Grapheme_Extend}|\p{Emoji_Modifier}|\u200d\S)*/u;
const ARABIC_PATTERN = /\p{Script=Arabic}/u;
const ZERO_WIDTH_NON_JOINER = '\u200c';
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;
const TITLE_PATTERN = /^(?:dr|mr|mrs|ms|mx|prof)\.?$/i;
const MAX_LISTED_NAME_COUNT = 3;

const nameCollator = new Intl.Collator(undefined, {
  sensitivity: 'base',
  numeric: true,
});

/** Leaves out emoji, titles and remarks in parentheses. */
function getNameWords(name: string): string[] {
  return name
    .replace(/\(.*?\)/g, ' ')
    .split(/[\s,]+/)
    .filter(word => LETTER_PATTERN.test(word) && !TITLE_PATTERN.test(word));
}

/** The first letters of the first and last word, or the first character of a name without letters. */
export function getInitials(name: string): string {
  const letters = getNameWords(name).map(word =>
    LETTER_PATTERN.exec(word)?.[0].toUpperCase(),
  );
  const [firstLetter] = letters;
  if (!firstLetter) {
    return GRAPHEME_PATTERN.exec(name)?.[0] ?? '';
  }
  if (letters.length === 1) {
    return firstLetter;
  }
  // Adjacent Arabic letters would be drawn joined, as one word.
  const separator = ARABIC_PATTERN.test(firstLetter)
    ? ZERO_WIDTH_NON_JOINER
    : '';
  return [firstLetter, letters.at(-1)].join(separator);
}

export function getFirstName(name: string): string {
  return getNameWords(name)[0] ?? name.trim();
}

/** A sentence takes its direction from its first letter, so a right-to-left name would reverse it. */
export function formatLeadingName(name: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(name) ? LEFT_TO_RIGHT_MARK + name : name;
}

export function compareNames(left: string, right: string): number {
  return nameCollator.compare(left, right);
}

/** "Maya", "Maya and Jun", "Maya, Jun and Sam", "Maya, Jun and 2 others". */
export function formatFirstNames(people: readonly { name: string }[]): string {
  const isTruncated = people.length > MAX_LISTED_NAME_COUNT;
  const firstNames = people
    .slice(0, isTruncated ? MAX_LISTED_NAME_COUNT - 1 : MAX_LISTED_NAME_COUNT)
    .map(person => getFirstName(person.name));
  return formatList(
    isTruncated
      ? [...firstNames, formatCount(people.length - firstNames.length, 'other')]
      : firstNames,
  );
}
