import deburr from 'es-toolkit/compat/deburr';

export const NO_BREAK_SPACE = '\u00a0';
export const LEFT_TO_RIGHT_MARK = '\u200e';

const NON_ASCII_PATTERN = /[^\t\n -~]/;
const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL_PATTERN = /(?![\t\n])\p{Control}/gu;
// U+200C and U+200D are not listed: emoji sequences and Persian spelling need them.
const INVISIBLE_PATTERN = /[\p{Bidi_Control}\u00ad\u200b\u2060\ufeff]/gu;
// Hebrew points and Arabic vowel marks, which deburr leaves.
const VOWEL_MARK_PATTERN = /[\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
const APOSTROPHE_PATTERN = /[‘’ʼ]/g;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e\uffe0-\uffe6]/g;
const NON_ASCII_DIGIT_PATTERN = /(?!\d)\p{Decimal_Number}/gu;

// The code point of zero in Arabic, Persian, and the scripts of South and Southeast Asia.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0xf20, 0x1040, 0x17e0,
];

/** Trims typed or pasted text and removes what is invisible or cannot be stored. Keeps line breaks. */
export function cleanText(text: string): string {
  return text
    .replace(SURROGATE_PATTERN, match => (match.length === 2 ? match : ''))
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(CONTROL_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .trim();
}

/** `cleanText` for a name, label or title: each run of whitespace becomes one space. */
export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

/** Returns the form in which search compares text: lower case, without accents. */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(VOWEL_MARK_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(/ς/g, 'σ');
}

function toAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find(
    zero => codePoint >= zero && codePoint <= zero + 9,
  );
  return zeroCodePoint ? String(codePoint - zeroCodePoint) : digit;
}

/** `cleanLine` for numeric input: digits of other scripts and full-width signs become ASCII. */
export function cleanNumericText(text: string): string {
  return cleanLine(text)
    .replace(FULL_WIDTH_PATTERN, character => character.normalize('NFKC'))
    .replace(NON_ASCII_DIGIT_PATTERN, toAsciiDigit);
}

/** Cuts to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? cleanText(text.slice(0, maxLength)) : text;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "1234567" becomes "1,234,567". */
export function groupDigits(digits: string, separator = ','): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, separator);
}

/** "2,000". */
export function formatNumber(value: number): string {
  return groupDigits(String(value));
}

/** "1 day", "2,000 friends". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Due 3", or "Due" when `count` is 0. */
export function appendCount(label: string, count: number): string {
  return count === 0 ? label : `${label} ${formatNumber(count)}`;
}

/** "a", "a and b", "a, b and c". */
export function formatList(items: readonly string[]): string {
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
    : items.join('');
}
