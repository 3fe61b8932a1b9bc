import {
  formatNationalPhone,
  formatPhone,
  getPhoneCountry,
  parsePhone,
  toCountryCode,
} from '../../src/domain/phone';

test.each([
  ['\u202d+1 202 555 0123\u202c', 'GB', '+12025550123'],
  ['(202) 555-0123', 'US', '+12025550123'],
  ['202\u2011555\u20110123', 'US', '+12025550123'],
  ['٢٠٢٥٥٥٠١٢٣', 'US', '+12025550123'],
  ['＋１ ２０２ ５５５ ０１２３', 'JP', '+12025550123'],
  ['९८७६५ ४३२१०', 'IN', '+919876543210'],
  ['tel:+1-202-555-0123', 'GB', '+12025550123'],
  ['tel://%2B1%20202%20555%200123', 'GB', '+12025550123'],
  ['Mobile: +1 202 555 0123 ext. 4', 'GB', '+12025550123'],
  ['0044 7911 123456', 'US', '+447911123456'],
  ['0044 7700 900123', 'US', '+447700900123'],
  ['011 44 7911 123456', 'US', '+447911123456'],
  ['0011 44 7911 123456', 'AU', '+447911123456'],
  ['+44 (0)7911 123456', 'US', '+447911123456'],
  ['07911 123456', 'GB', '+447911123456'],
  ['+1 555 555 0123', 'US', '+15555550123'],
] as const)('parses %j in %s as %s', (text, country, phone) => {
  expect(parsePhone(text, country)).toEqual({ isValid: true, phone });
});

test.each([
  [' \u202c', 'empty'],
  ['call me', 'notANumber'],
  ['+999 123 4567', 'unknownCountryCode'],
  ['555 0123', 'tooShort'],
  ['+49 1234', 'tooShort'],
  ['0044 79', 'tooShort'],
  ['202 555 0123 456', 'tooLong'],
  ['+49 30 1234 5678 9012 3', 'tooLong'],
  ['+44 7911 1234', 'invalidLength'],
])('rejects %j as %s', (text, cause) => {
  expect(parsePhone(text, 'US')).toEqual({ isValid: false, cause });
});

test('formatPhone uses the international format', () => {
  expect(formatPhone('+12025550147')).toBe('+1 202 555 0147');
});

test('formatNationalPhone omits the calling code', () => {
  expect(formatNationalPhone('+12025550123')).toBe('(202) 555-0123');
});

test.each([
  ['+14165550123', 'CA'],
  ['+15555550123', 'US'],
  ['+80012345678', null],
])('the country of %s is %s', (phone, expected) => {
  expect(getPhoneCountry(phone)).toBe(expected);
});

test.each([
  ['DE', 'DE'],
  ['419', 'US'],
])('the region %s becomes the country %s', (region, expected) => {
  expect(toCountryCode(region)).toBe(expected);
});
