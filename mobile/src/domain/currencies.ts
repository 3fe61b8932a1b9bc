import { currencies as namedCurrencies } from 'countries-list/currencies';
import { data as isoCurrencies } from 'currency-codes';
import memoize from 'es-toolkit/compat/memoize';

import { compareStrings } from './collections';

export interface Currency {
  code: string;
  name: string;
  /** The ISO 4217 number of decimal digits. `Intl` has other values for HUF, IDR, COP and IQD. */
  exponent: number;
}

// Funds, metals, units of account and test codes.
const NON_CURRENCY_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);
// Introduced in 2025, after the edition of ISO 4217 in currency-codes.
const CARIBBEAN_GUILDER = {
  code: 'XCG',
  name: 'Caribbean Guilder',
  exponent: 2,
};
const DEFAULT_EXPONENT = 2;
// ISO 4217 has "Yen" and "Lek", which a search for the country would miss.
const COMMON_NAME_BY_CODE = new Map(
  Object.entries(namedCurrencies).map(([code, { name }]) => [code, name]),
);

/** Sorted by code. */
export const CURRENCIES: readonly Currency[] = isoCurrencies
  .filter(({ code }) => !NON_CURRENCY_CODES.has(code))
  .map(({ code, currency, digits }) => ({
    code,
    name: COMMON_NAME_BY_CODE.get(code) ?? currency,
    exponent: digits,
  }))
  .concat(CARIBBEAN_GUILDER)
  .sort((left, right) => compareStrings(left.code, right.code));

const CURRENCY_BY_CODE = new Map(
  CURRENCIES.map(currency => [currency.code, currency]),
);

export function isCurrencyCode(code: string): boolean {
  return CURRENCY_BY_CODE.has(code);
}

/** A newer app version can sync a code that this list lacks. */
export function getCurrencyExponent(code: string): number {
  return CURRENCY_BY_CODE.get(code)?.exponent ?? DEFAULT_EXPONENT;
}

function readSymbol(
  code: string,
  currencyDisplay: 'symbol' | 'narrowSymbol',
): string {
  return new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency: code,
    currencyDisplay,
  })
    .format(0)
    .replace(/0(?:\.0+)?/, '')
    .trim();
}

/** A symbol that no other currency has: "€", "$", "CA$", or the code. */
export const getCurrencySymbol: (code: string) => string = memoize(
  (code: string) => readSymbol(code, 'symbol'),
);

/** The symbol that is used in the currency's own country: "$" for CAD, "kr" for SEK. */
export function getLocalCurrencySymbol(code: string): string {
  return readSymbol(code, 'narrowSymbol');
}
