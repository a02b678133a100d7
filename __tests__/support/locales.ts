import type { Locale } from '../../src/utils/model/locale';

export const US_LOCALE: Locale = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  measurementSystem: 'us',
};

export const GERMAN_LOCALE: Locale = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
  measurementSystem: 'metric',
};
