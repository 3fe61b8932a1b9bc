import type { NumberSeparators } from '../platform/device';
import { getCurrencyExponent, getCurrencySymbol } from './currencies';
import { groupDigits, NO_BREAK_SPACE } from './text';

function formatDigits(
  amountMinor: number,
  currency: string,
  { decimalSeparator, groupingSeparator }: NumberSeparators,
): string {
  const exponent = getCurrencyExponent(currency);
  const digits = String(amountMinor).padStart(exponent + 1, '0');
  const integerLength = digits.length - exponent;
  const integer = groupDigits(
    digits.slice(0, integerLength),
    groupingSeparator,
  );
  return exponent === 0
    ? integer
    : integer + decimalSeparator + digits.slice(integerLength);
}

/** "€64.50", "¥3,000", "CHF 12.00". */
export function formatAmount(
  amountMinor: number,
  currency: string,
  separators: NumberSeparators,
): string {
  const symbol = getCurrencySymbol(currency);
  const gap = /[A-Z]$/.test(symbol) ? NO_BREAK_SPACE : '';
  return symbol + gap + formatDigits(amountMinor, currency, separators);
}

/** "1234.50": the value of an amount field, without symbol or grouping. */
export function formatAmountForEditing(
  amountMinor: number,
  currency: string,
  { decimalSeparator }: NumberSeparators,
): string {
  return formatDigits(amountMinor, currency, {
    decimalSeparator,
    groupingSeparator: '',
  });
}
