import { cleanLine, cleanNumericText, foldText } from './text';

export interface Searchable {
  name: string;
  /** E.164. */
  phone: string | null;
}

const PHONE_QUERY_PATTERN = /^[\d\s+()./\u2010-\u2015-]+$/;

/** The folded words of `query`. A text matches when it contains all of them. */
export function getSearchTerms(query: string): string[] {
  return foldText(cleanLine(query)).split(' ').filter(Boolean);
}

function getPhoneQueryDigits(query: string): string {
  const text = cleanNumericText(query);
  if (!PHONE_QUERY_PATTERN.test(text)) {
    return '';
  }
  return text.replace('(0)', '').replace(/\D/g, '');
}

/** Returns a predicate for `Array.filter`. A blank query matches everyone. */
export function createSearchMatcher(
  query: string,
): (person: Searchable) => boolean {
  const terms = getSearchTerms(query);
  const digits = getPhoneQueryDigits(query);
  // E.164 has neither the trunk prefix 0 nor the international prefix 00.
  // A query of up to four digits keeps its zeros: it is probably the end of a number.
  const unprefixedDigits =
    digits.length > 4 ? digits.replace(/^00?/, '') : digits;

  return ({ name, phone }) => {
    if (digits !== '' && phone?.includes(unprefixedDigits)) {
      return true;
    }
    const foldedName = foldText(name);
    return terms.every(term => foldedName.includes(term));
  };
}
