import fc from 'fast-check';

import {
  getAmountErrorMessage,
  parseAmountMinor,
} from '../../src/domain/amountParsing';
import {
  formatAmount,
  formatAmountForEditing,
} from '../../src/domain/amountText';
import {
  CURRENCIES,
  getCurrencyExponent,
  isCurrencyCode,
} from '../../src/domain/currencies';
import { LIMITS } from '../../src/types/api';
import { US_SEPARATORS } from '../support/builders';

const SEPARATORS = {
  en: US_SEPARATORS,
  de: { decimalSeparator: ',', groupingSeparator: '.' },
  fr: { decimalSeparator: ',', groupingSeparator: '\u202f' },
  ch: { decimalSeparator: '.', groupingSeparator: '’' },
  ar: { decimalSeparator: '٫', groupingSeparator: '٬' },
};

describe('currencies', () => {
  test.each([
    ['XXX', false],
    ['XAU', false],
    ['XCG', true],
    ['XOF', true],
  ])('isCurrencyCode(%s) is %s', (code, expected) => {
    expect(isCurrencyCode(code)).toBe(expected);
  });

  test.each([
    ['HUF', 2],
    ['IDR', 2],
    ['COP', 2],
    ['IQD', 3],
    ['JPY', 0],
  ])('%s has the ISO exponent %i', (code, expected) => {
    expect(getCurrencyExponent(code)).toBe(expected);
  });
});

describe('parseAmountMinor', () => {
  test.each([
    ['86,40', 'EUR', 'en', 8640],
    ['86.40', 'EUR', 'de', 8640],
    ['19.99', 'EUR', 'en', 1999],
    ['.5', 'EUR', 'en', 50],
    ['12.', 'EUR', 'en', 1200],
    ['1500', 'JPY', 'en', 1500],
    ['1500.00', 'JPY', 'en', 1500],
    ['1.234', 'KWD', 'en', 1234],
    ['1,234', 'EUR', 'en', 123400],
    ['1.234', 'EUR', 'de', 123400],
    ['1.234,56', 'EUR', 'en', 123456],
    ['1,234,567', 'JPY', 'de', 1234567],
    ['1\u202f234,5', 'EUR', 'fr', 123450],
    ['1’234.50', 'CHF', 'ch', 123450],
    ['12,34,567.89', 'INR', 'en', 123456789],
    ['١٬٢٣٤٫٥٦', 'EGP', 'ar', 123456],
    ['\u200f€ 42', 'EUR', 'en', 4200],
    ['42,00\u00a0€', 'EUR', 'de', 4200],
    ['42 eur', 'EUR', 'en', 4200],
    ['$42', 'CAD', 'en', 4200],
    ['US$42', 'USD', 'en', 4200],
    ['$.50', 'USD', 'en', 50],
    ['42 kr.', 'DKK', 'de', 4200],
    ['Rs.500', 'PKR', 'en', 50000],
    ['Rs. 500', 'INR', 'en', 50000],
    ['￥３，０００', 'JPY', 'en', 3000],
    ['10000000000', 'EUR', 'en', LIMITS.maxAmountMinor],
  ] as const)(
    'reads %j in %s (locale %s) as %i',
    (text, currency, locale, amountMinor) => {
      expect(parseAmountMinor(text, currency, SEPARATORS[locale])).toEqual({
        isValid: true,
        amountMinor,
      });
    },
  );

  test.each([
    [' ', 'EUR', 'en', 'empty'],
    ['0', 'EUR', 'en', 'zero'],
    ['0,00', 'EUR', 'en', 'zero'],
    ['-5', 'EUR', 'en', 'negative'],
    ['€−5', 'EUR', 'en', 'negative'],
    ['(5.00)', 'EUR', 'en', 'negative'],
    ['10.5', 'JPY', 'en', 'tooPrecise'],
    ['10.555', 'EUR', 'en', 'tooPrecise'],
    ['0,001', 'EUR', 'en', 'tooPrecise'],
    ['1.500', 'EUR', 'en', 'ambiguous'],
    ['1.234', 'EUR', 'fr', 'ambiguous'],
    ['1,234', 'KWD', 'en', 'ambiguous'],
    ['10000000000.01', 'EUR', 'en', 'tooLarge'],
    ['£5', 'EUR', 'en', 'otherCurrency'],
    ['5 USD', 'EUR', 'en', 'otherCurrency'],
    ['ten', 'EUR', 'en', 'notANumber'],
    ['5k', 'EUR', 'en', 'notANumber'],
    ['1e5', 'EUR', 'en', 'notANumber'],
    ['1.2.3', 'EUR', 'en', 'notANumber'],
    ['12 50', 'EUR', 'fr', 'notANumber'],
    ['12⁵⁰', 'EUR', 'en', 'notANumber'],
  ] as const)(
    'rejects %j in %s (locale %s) as %s',
    (text, currency, locale, cause) => {
      expect(parseAmountMinor(text, currency, SEPARATORS[locale])).toEqual({
        isValid: false,
        cause,
      });
    },
  );

  test.each([
    ['JPY', 'JPY has no decimals'],
    ['KWD', 'KWD has only 3 decimals'],
  ])(
    'the tooPrecise message names the exponent of %s',
    (currency, expected) => {
      expect(getAmountErrorMessage('tooPrecise', currency)).toBe(expected);
    },
  );
});

test.each([
  [6450, 'EUR', 'en', '€64.50'],
  [5, 'USD', 'en', '$0.05'],
  [3000, 'JPY', 'en', '¥3,000'],
  [500, 'CAD', 'en', 'CA$5.00'],
  [123456, 'HUF', 'de', 'HUF\u00a01.234,56'],
] as const)(
  'formatAmount writes %i %s (locale %s) as %s',
  (amountMinor, currency, locale, expected) => {
    expect(formatAmount(amountMinor, currency, SEPARATORS[locale])).toBe(
      expected,
    );
  },
);

test('formatAmountForEditing has no symbol or grouping', () => {
  expect(formatAmountForEditing(123450, 'EUR', SEPARATORS.de)).toBe('1234,50');
});

test.each([
  ['formatAmount', formatAmount],
  ['formatAmountForEditing', formatAmountForEditing],
])('the text of %s parses back to the same amount', (_name, format) => {
  const property = fc.property(
    fc.oneof(
      fc.integer({ min: 1, max: 999_999 }),
      fc.integer({ min: 1, max: LIMITS.maxAmountMinor }),
    ),
    fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
    fc.constantFrom(...Object.values(SEPARATORS)),
    (amountMinor, currency, separators) => {
      const text = format(amountMinor, currency, separators);

      expect(parseAmountMinor(text, currency, separators)).toEqual({
        isValid: true,
        amountMinor,
      });
    },
  );

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
