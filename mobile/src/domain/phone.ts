import {
  type CountryCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
  validatePhoneNumberLength,
} from 'libphonenumber-js/min';

import { cleanNumericText } from './text';

export type { CountryCode };

export type PhoneErrorCause =
  | 'empty'
  | 'notANumber'
  | 'unknownCountryCode'
  | 'tooShort'
  | 'tooLong'
  | 'invalidLength';

export type PhoneParseResult =
  { isValid: true; phone: string } | { isValid: false; cause: PhoneErrorCause };

export const PHONE_ERROR_MESSAGES: Record<PhoneErrorCause, string> = {
  empty: 'Enter a phone number',
  notANumber: 'That doesn’t look like a phone number',
  unknownCountryCode: 'Check the country code after the +',
  tooShort: 'That number is too short',
  tooLong: 'That number is too long',
  invalidLength: 'That number has a digit too many or too few',
};

const CAUSE_BY_LENGTH_ERROR = {
  NOT_A_NUMBER: 'notANumber',
  INVALID_COUNTRY: 'unknownCountryCode',
  TOO_SHORT: 'tooShort',
  TOO_LONG: 'tooLong',
  INVALID_LENGTH: 'invalidLength',
} as const;

// The server accepts 7 to 15 digits after the plus sign. Some numbering plans allow fewer or more.
const MIN_E164_LENGTH = 8;
const MAX_E164_LENGTH = 16;
const FALLBACK_COUNTRY = 'US';

/** Narrows the device's region, which can be one without a numbering plan, such as `419`. */
export function toCountryCode(regionCode: string): CountryCode {
  return isSupportedCountry(regionCode) ? regionCode : FALLBACK_COUNTRY;
}

function cleanPhoneText(text: string): string {
  return cleanNumericText(text)
    .replace(/^(?:tel|sms):\/*/i, '')
    .replace(/%2B/gi, '+')
    .replace(/%20/g, ' ');
}

function findPhoneNumber(
  text: string,
  defaultCountry: CountryCode,
): PhoneNumber | undefined {
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  if (!text.startsWith('00') || phoneNumber?.isValid()) {
    return phoneNumber;
  }
  // People write 00 for + also where the international prefix is another, such as 011 in the US.
  return parsePhoneNumberFromString(`+${text.slice(2)}`);
}

/** Checks the length only: the library's list of assigned ranges ages, and would refuse new numbers. */
export function parsePhone(
  text: string,
  defaultCountry: CountryCode,
): PhoneParseResult {
  const phoneText = cleanPhoneText(text);
  if (phoneText === '') {
    return { isValid: false, cause: 'empty' };
  }
  const phoneNumber = findPhoneNumber(phoneText, defaultCountry);
  if (!phoneNumber?.isPossible()) {
    const lengthError = validatePhoneNumberLength(phoneText, defaultCountry);
    const cause = CAUSE_BY_LENGTH_ERROR[lengthError ?? 'NOT_A_NUMBER'];
    return { isValid: false, cause };
  }
  const phone = phoneNumber.number;
  if (phone.length < MIN_E164_LENGTH) {
    return { isValid: false, cause: 'tooShort' };
  }
  if (phone.length > MAX_E164_LENGTH) {
    return { isValid: false, cause: 'tooLong' };
  }
  return { isValid: true, phone };
}

/** "+1 202 555 0147". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** An unassigned number gets a country with its calling code. A non-geographic one, such as +800, gets null. */
export function getPhoneCountry(phone: string): CountryCode | null {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return phoneNumber?.country ?? phoneNumber?.getPossibleCountries()[0] ?? null;
}

/** "(202) 555-0147", for a field beside a country picker set to `getPhoneCountry(phone)`. */
export function formatNationalPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return phoneNumber?.country
    ? phoneNumber.formatNational()
    : formatPhone(phone);
}

/** The country of the member's own number, or else the device's region. */
export function getDefaultCountry(
  ownPhone: string | undefined,
  regionCode: string,
): CountryCode {
  return getPhoneCountry(ownPhone ?? '') ?? toCountryCode(regionCode);
}
