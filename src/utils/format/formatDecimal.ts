import type { DecimalString } from '../decimal/DecimalString';
import { MAX_FRACTION_DIGITS } from '../model/limits';
import type { Locale } from '../model/locale';
import { getNumberFormat } from './getNumberFormat';

/** Groups digits and drops trailing zeros beyond `minimumFractionDigits`. */
export function formatDecimal(
  value: DecimalString,
  locale: Locale,
  minimumFractionDigits = 0,
): string {
  const options = { minimumFractionDigits, maximumFractionDigits: MAX_FRACTION_DIGITS };
  return getNumberFormat(locale.languageTag, options).format(Number(value));
}

export function formatPercent(percent: DecimalString, locale: Locale): string {
  return `${formatDecimal(percent, locale)}%`;
}

/** Ungrouped text that `parseDecimal` reads back as `value`. Null gives an empty field. */
export function formatDecimalInput(value: DecimalString | null, locale: Locale): string {
  return value === null ? '' : value.replace('.', locale.decimalSeparator);
}
