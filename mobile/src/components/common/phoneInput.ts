import { AsYouType, getCountryCallingCode } from 'libphonenumber-js/min';
import {
  formatNationalPhone,
  getPhoneCountry,
  parsePhone,
  type CountryCode,
} from '../../domain/phone';

export interface PhoneFieldValue {
  country: CountryCode;
  text: string;
}

// AsYouType drops every other character, which would hide a typing error.
const FORMATTABLE_TEXT = /^\+?[\d ().-]*\d$/;

function formatTypedText({ country, text }: PhoneFieldValue): PhoneFieldValue {
  if (!FORMATTABLE_TEXT.test(text)) {
    return { country, text };
  }
  const formatter = new AsYouType(country);
  const formattedText = formatter.input(text);
  const typedCountry = text.startsWith('+')
    ? formatter.getCountry()
    : undefined;
  return { country: typedCountry ?? country, text: formattedText };
}

function formatPastedText({ country, text }: PhoneFieldValue): PhoneFieldValue {
  const result = parsePhone(text, country);
  if (!result.isValid) {
    return { country, text };
  }
  return {
    country: getPhoneCountry(result.phone) ?? country,
    text: formatNationalPhone(result.phone),
  };
}

/** Returns the field's value after its text changed from `previous.text` to `text`. */
export function applyPhoneInput(
  previous: PhoneFieldValue,
  text: string,
): PhoneFieldValue {
  const next = { country: previous.country, text };
  if (text.slice(0, -1) === previous.text) {
    return formatTypedText(next);
  }
  // Reformatting after a deletion or an insertion in the middle would move the cursor.
  const isSingleCharacterEdit =
    Math.abs(text.length - previous.text.length) === 1 &&
    text[0] === previous.text[0];
  return isSingleCharacterEdit ? next : formatPastedText(next);
}

/** Removes a typed calling code, which would otherwise override `country` when the text is parsed. */
export function applyCountrySelection(
  previous: PhoneFieldValue,
  country: CountryCode,
): PhoneFieldValue {
  const prefix = `+${getCountryCallingCode(previous.country)}`;
  const text = previous.text.startsWith(prefix)
    ? previous.text.slice(prefix.length).trimStart()
    : previous.text;
  return { country, text };
}
