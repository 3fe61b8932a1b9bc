import type { Locale, NumberSeparators } from '../../src/platform/device';

export class FakeLocale implements Locale {
  countryCode = 'US';
  currencyCode = 'USD';
  numberSeparators = { decimalSeparator: '.', groupingSeparator: ',' };

  getCountryCode(): string {
    return this.countryCode;
  }

  getCurrencyCode(): string {
    return this.currencyCode;
  }

  getNumberSeparators(): NumberSeparators {
    return this.numberSeparators;
  }

  getTimeZone(): string {
    return Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
}
