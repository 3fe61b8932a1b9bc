import {
  getCountry,
  getCurrencies,
  getNumberFormatSettings,
  getTimeZone,
} from 'react-native-localize';
import type { Locale } from '../device';

export const locale: Locale = {
  getCountryCode: getCountry,
  getCurrencyCode: () => getCurrencies()[0] ?? 'USD',
  getNumberSeparators: getNumberFormatSettings,
  getTimeZone,
};
