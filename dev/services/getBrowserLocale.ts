import type { Locale } from '../../src/utils/model/locale';

// Browsers expose no currency, so the preview knows a few regions.
const CURRENCY_BY_REGION: Record<string, string> = {
  US: 'USD',
  CA: 'CAD',
  AU: 'AUD',
  GB: 'GBP',
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  JP: 'JPY',
};

export function getBrowserLocale(): Locale {
  const languageTag = new Intl.NumberFormat().resolvedOptions().locale;
  const regionCode = new Intl.Locale(languageTag).maximize().region ?? null;
  return {
    languageTag,
    regionCode,
    currencyCode: CURRENCY_BY_REGION[regionCode ?? ''] ?? null,
    decimalSeparator: (1.5).toLocaleString(languageTag).includes(',') ? ',' : '.',
    measurementSystem: null,
  };
}
