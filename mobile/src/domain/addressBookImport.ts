import type { AddressBookEntry } from '../platform/addressBook';
import { type Friend, LIMITS } from '../types/api';
import {
  addDays,
  type CalendarDate,
  isSupportedYear,
  isValidMonthDay,
} from './calendarDate';
import { compareNames } from './names';
import { type CountryCode, formatPhone, parsePhone } from './phone';
import { getSearchTerms } from './search';
import { cleanLine, truncateText } from './text';

export interface ParsedEntry {
  /** The id of the address book entry. */
  id: string;
  name: string;
  /** E.164, mobile numbers first. */
  phones: string[];
  /** The entry's number as written, when none of its numbers parses. */
  unparsedPhone: string | null;
  birthday: AddressBookEntry['birthday'];
}

export interface ImportCandidate extends Omit<ParsedEntry, 'phones'> {
  phone: string | null;
  /** The friend who is already on the list. Such a candidate is not imported. */
  existingFriendId: string | null;
}

type ExistingFriend = Pick<Friend, 'id' | 'name' | 'phone'>;

const MOBILE_LABEL_PATTERN = /mobile|cell|iphone/i;
const FAX_OR_PAGER_LABEL_PATTERN = /fax|pager/i;

/** Mobile numbers first. */
function getCallableNumbers({ phoneNumbers }: AddressBookEntry): string[] {
  const getRank = (label: string) => (MOBILE_LABEL_PATTERN.test(label) ? 0 : 1);
  return phoneNumbers
    .filter(({ label }) => !FAX_OR_PAGER_LABEL_PATTERN.test(label))
    .sort((left, right) => getRank(left.label) - getRank(right.label))
    .map(({ number }) => number);
}

/** Drops an impossible year, such as Apple's placeholder 1604, and keeps the month and day. */
function cleanBirthday({
  birthday,
}: AddressBookEntry): ParsedEntry['birthday'] {
  if (birthday === null || !isValidMonthDay(birthday, null)) {
    return null;
  }
  const { month, day, year } = birthday;
  const hasYear =
    year !== null && isSupportedYear(year) && isValidMonthDay(birthday, year);
  return { month, day, year: hasYear ? year : null };
}

/** Parsing numbers takes most of an import's time, so a screen calls this in batches between frames. */
export function parseAddressBookEntry(
  entry: AddressBookEntry,
  defaultCountry: CountryCode,
): ParsedEntry {
  const numbers = getCallableNumbers(entry);
  const phones = numbers
    .map(number => parsePhone(number, defaultCountry))
    .flatMap(result => (result.isValid ? result.phone : []));
  const firstNumber = cleanLine(numbers[0] ?? '');
  return {
    id: entry.id,
    name: truncateText(cleanLine(entry.name), LIMITS.shortTextLength),
    phones,
    unparsedPhone: phones.length === 0 && firstNumber ? firstNumber : null,
    birthday: cleanBirthday(entry),
  };
}

/** "Okafor, Maya" and "maya okafor" have the same key. */
function getNameKey(name: string): string {
  return getSearchTerms(name.replace(/,/g, ' ')).sort().join(' ');
}

/** Matches by number. A name decides only when the entry or the friend has no number. */
function createFriendFinder(
  friends: readonly ExistingFriend[],
): (name: string, phones: readonly string[]) => ExistingFriend | undefined {
  const friendByPhone = new Map(friends.map(friend => [friend.phone, friend]));
  const friendByNameKey = new Map(
    friends.map(friend => [getNameKey(friend.name), friend]),
  );
  return (name, phones) => {
    const phoneMatch = phones
      .map(phone => friendByPhone.get(phone))
      .find(Boolean);
    if (phoneMatch) {
      return phoneMatch;
    }
    const nameMatch = friendByNameKey.get(getNameKey(name));
    return phones.length === 0 || nameMatch?.phone === null
      ? nameMatch
      : undefined;
  };
}

function mergeCandidates(
  first: ImportCandidate,
  second: ImportCandidate,
): ImportCandidate {
  return {
    ...first,
    name: first.name || second.name,
    birthday: first.birthday ?? second.birthday,
    existingFriendId: first.existingFriendId ?? second.existingFriendId,
  };
}

/** One candidate per number, sorted by name. An entry without a name is named by its number. */
export function getImportCandidates(
  entries: readonly ParsedEntry[],
  friends: readonly ExistingFriend[],
): ImportCandidate[] {
  const findFriend = createFriendFinder(friends);
  const candidateByKey = new Map<string, ImportCandidate>();

  for (const { id, name, phones, unparsedPhone, birthday } of entries) {
    const phone = phones[0] ?? null;
    const existingFriendId = findFriend(name, phones)?.id ?? null;
    const candidate = {
      id,
      name,
      phone,
      unparsedPhone,
      birthday,
      existingFriendId,
    };
    const key = phone ?? getNameKey(name);
    const duplicate = candidateByKey.get(key);
    candidateByKey.set(
      key,
      duplicate ? mergeCandidates(duplicate, candidate) : candidate,
    );
  }

  return Array.from(candidateByKey.values(), candidate =>
    candidate.name === '' && candidate.phone
      ? { ...candidate, name: formatPhone(candidate.phone) }
      : candidate,
  )
    .filter(candidate => candidate.name !== '')
    .sort((left, right) => compareNames(left.name, right.name));
}

/** One `dueDateOverride` per imported friend, evenly spaced from tomorrow at the earliest to the end of the interval. */
export function spreadFirstDueDates(
  friendCount: number,
  intervalDays: number,
  today: CalendarDate,
): CalendarDate[] {
  return Array.from({ length: friendCount }, (_, index) =>
    addDays(today, Math.ceil(((index + 1) * intervalDays) / friendCount)),
  );
}
