import type { DecimalString } from '../decimal/DecimalString';
import { getCurrencyDigits } from '../decimal/getCurrencyDigits';
import { MAX_FRACTION_DIGITS } from '../model/limits';
import type { Locale } from '../model/locale';
import { getNumberFormat } from './getNumberFormat';

/** Never rounds: `amount` is already rounded, and a unit price shows all of its decimals. */
export function formatMoney(amount: DecimalString, currency: string, locale: Locale): string {
  const numberFormat = getNumberFormat(locale.languageTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: getCurrencyDigits(currency),
    maximumFractionDigits: Math.max(getCurrencyDigits(currency), countFractionDigits(amount)),
  });
  // Hermes formats only numbers. A double reproduces any decimal of up to 15 significant digits.
  return numberFormat.format(Number(amount));
}

function countFractionDigits(amount: DecimalString): number {
  return Math.min(amount.split('.')[1]?.length ?? 0, MAX_FRACTION_DIGITS);
}
