import {
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';

import { createFieldError } from '../../core/errors.js';

/**
 * The result's `number` is canonical: a trunk prefix after the country code
 * ("+44 0 7…") must not create a second account or a second rate-limit counter.
 */
export function parsePhone(phone: string): PhoneNumber {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber?.isPossible()) {
    throw createFieldError(
      'validation_failed',
      'phone',
      'must have a known country code and a possible length',
    );
  }
  return phoneNumber;
}
