import type { NumberSeparators } from '../platform/device';
import { LIMITS } from '../types/api';
import {
  getCurrencyExponent,
  getCurrencySymbol,
  getLocalCurrencySymbol,
  isCurrencyCode,
} from './currencies';
import { cleanNumericText } from './text';

export type AmountErrorCause =
  | 'empty'
  | 'notANumber'
  | 'otherCurrency'
  | 'ambiguous'
  | 'zero'
  | 'negative'
  | 'tooPrecise'
  | 'tooLarge';

export type AmountParseResult =
  | { isValid: true; amountMinor: number }
  | { isValid: false; cause: AmountErrorCause };

interface DecimalDigits {
  integer: string;
  fraction: string;
}

// Captures the text before the number, the number, and the text after it.
// The first alternative keeps the full stop of "Rs.500" out of the number.
const AMOUNT_PATTERN =
  /^([a-z]+\.(?=\d)|\D*?)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/i;
const NEGATIVE_PATTERN = /^\D*[-−–]|^\(.*\)$|\d-$/;
// 1234567, 1,234,567 or the Indian 12,34,567, with one separator throughout.
const INTEGER_PATTERN =
  /^(?:\d*|[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*|[1-9]\d?([.,' ])(?:\d{2}\2)+\d{3})$/;
// In 1,234 and 1.234 the separator can mark either a group or the decimals.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const GROUP_LENGTH = 3;
// Common in price tags, but unknown to Intl.
const ABBREVIATION_BY_CURRENCY: Record<string, string> = {
  CHF: 'Fr',
  CNY: '元',
  INR: 'Rs',
  JPY: '円',
  KRW: '원',
};

function normalizeSeparators(text: string): string {
  return text.replace(/٫/g, '.').replace(/٬/g, ',').replace(/[‘’ʼ]/g, "'");
}

function isSymbolOf(symbol: string, currency: string): boolean {
  const localSymbol = getLocalCurrencySymbol(currency);
  const countryCode = currency.slice(0, 2);
  return [
    currency,
    getCurrencySymbol(currency),
    localSymbol,
    countryCode + localSymbol,
    currency + localSymbol,
    localSymbol + currency,
    ABBREVIATION_BY_CURRENCY[currency] ?? '',
  ].some(candidate => normalizeSymbol(candidate) === symbol);
}

function normalizeSymbol(text: string): string {
  return text.replace(/[\s.]/g, '').toUpperCase();
}

function findSymbolError(
  text: string,
  currency: string,
): AmountErrorCause | null {
  const symbol = normalizeSymbol(text);
  if (symbol === '' || isSymbolOf(symbol, currency)) {
    return null;
  }
  return isCurrencyCode(symbol) || /\p{Currency_Symbol}/u.test(symbol)
    ? 'otherCurrency'
    : 'notANumber';
}

/** Returns null when `numberText` is not well formed with this `decimalSeparator`. */
function splitDigits(
  numberText: string,
  decimalSeparator: string,
): DecimalDigits | null {
  const [integer = '', fraction = '', ...rest] =
    numberText.split(decimalSeparator);
  const isWellFormed =
    rest.length === 0 && INTEGER_PATTERN.test(integer) && !/\D/.test(fraction);
  return isWellFormed
    ? { integer: integer.replace(/\D/g, ''), fraction }
    : null;
}

/** Decides what the `separator` of 1,234 or 1.234 marks. Returns null when both meanings are plausible. */
function resolveDecimalSeparator(
  numberText: string,
  separator: string,
  exponent: number,
  separators: NumberSeparators,
): string | null {
  const isLocaleGrouping =
    separator === normalizeSeparators(separators.groupingSeparator);
  if (exponent === GROUP_LENGTH) {
    return isLocaleGrouping ? null : separator;
  }
  if (isLocaleGrouping) {
    return separator === ',' ? '.' : ',';
  }
  // 10.555 has a decimal too many, but 1.500 can mean 1.50 or 1500.
  const isLocaleDecimal =
    separator === normalizeSeparators(separators.decimalSeparator);
  return isLocaleDecimal && !numberText.endsWith('0') ? separator : null;
}

function readDigits(
  numberText: string,
  exponent: number,
  separators: NumberSeparators,
): DecimalDigits | AmountErrorCause {
  const separator = AMBIGUOUS_PATTERN.exec(numberText)?.[1];
  if (separator === undefined) {
    return (
      splitDigits(numberText, '.') ??
      splitDigits(numberText, ',') ??
      'notANumber'
    );
  }
  const decimalSeparator = resolveDecimalSeparator(
    numberText,
    separator,
    exponent,
    separators,
  );
  return (
    (decimalSeparator && splitDigits(numberText, decimalSeparator)) ||
    'ambiguous'
  );
}

function readAmountMinor(
  text: string,
  currency: string,
  separators: NumberSeparators,
): number | AmountErrorCause {
  if (text === '') {
    return 'empty';
  }
  const [, prefix = '', numberText, suffix = ''] =
    AMOUNT_PATTERN.exec(text) ?? [];
  if (numberText === undefined) {
    return 'notANumber';
  }
  if (NEGATIVE_PATTERN.test(text)) {
    return 'negative';
  }
  const exponent = getCurrencyExponent(currency);
  const digits =
    findSymbolError(prefix + suffix, currency) ??
    readDigits(numberText, exponent, separators);
  if (typeof digits === 'string') {
    return digits;
  }
  const fraction = digits.fraction.replace(/0+$/, '');
  if (fraction.length > exponent) {
    return 'tooPrecise';
  }
  // The digits form an integer, which a number holds exactly up to 2^53, far above the limit.
  const amountMinor = Number(digits.integer + fraction.padEnd(exponent, '0'));
  if (amountMinor === 0) {
    return 'zero';
  }
  return amountMinor > LIMITS.maxAmountMinor ? 'tooLarge' : amountMinor;
}

/** Accepts a decimal comma or point in every locale. `separators` decide only the meaning of 1,234 and 1.234. */
export function parseAmountMinor(
  text: string,
  currency: string,
  separators: NumberSeparators,
): AmountParseResult {
  const amountText = normalizeSeparators(cleanNumericText(text));
  const result = readAmountMinor(amountText, currency, separators);
  return typeof result === 'number'
    ? { isValid: true, amountMinor: result }
    : { isValid: false, cause: result };
}

export function getAmountErrorMessage(
  cause: AmountErrorCause,
  currency: string,
): string {
  const exponent = getCurrencyExponent(currency);
  const messages: Record<AmountErrorCause, string> = {
    empty: 'Enter an amount',
    notANumber: 'That doesn’t look like an amount',
    otherCurrency: `That isn’t in ${currency}. Change the currency, or remove the symbol`,
    ambiguous:
      'That separator could mean thousands or decimals. Leave it out for thousands',
    zero: 'Enter an amount above 0',
    negative: 'Enter the amount without a minus sign',
    tooPrecise:
      exponent === 0
        ? `${currency} has no decimals`
        : `${currency} has only ${exponent} decimals`,
    tooLarge: 'That amount is too large',
  };
  return messages[cause];
}
