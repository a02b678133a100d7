import { getLocales } from 'expo-localization';
import type { Locale } from '../../utils/model/locale';

export function readNativeLocale(): Locale {
  const [locale] = getLocales();
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    currencyCode: locale.currencyCode,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    measurementSystem: locale.measurementSystem,
  };
}
