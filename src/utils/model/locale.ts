import type { DecimalSeparator } from '../decimal/DecimalString';

/** The phone's regional settings. */
export type Locale = {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: DecimalSeparator;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
};
