import { isZero } from '../decimal/arithmetic';
import { formatCount } from '../format/formatCount';
import { formatDecimal, formatPercent } from '../format/formatDecimal';
import { UNIT_LABELS } from '../format/labels';
import type { EstimateLine, Measure } from '../model/estimateLine';
import type { UnitSystem } from '../model/fields';
import type { Locale } from '../model/locale';
import { formatMinorUnitLength } from '../units/formatLength';

/** `110 sq ft`, `5 panels`, `2.25 hours`. */
export function formatMeasure({ quantity, unit }: Measure, locale: Locale): string {
  const quantityText = formatDecimal(quantity, locale);
  switch (unit) {
    case 'each':
      return quantityText;
    case 'roll':
    case 'spool':
    case 'panel':
    case 'hour':
      return `${quantityText} ${unit}${Number(quantity) === 1 ? '' : 's'}`;
    default:
      return `${quantityText} ${UNIT_LABELS[unit]}`;
  }
}

/** `1,000 sq ft (92.9 m²)` when the project's unit differs from the rate's. */
export function formatLineQuantity(line: EstimateLine, locale: Locale): string {
  const quantityText = formatMeasure(line, locale);
  if (!line.convertedMeasure) return quantityText;
  return `${quantityText} (${formatMeasure(line.convertedMeasure, locale)})`;
}

/** `10% waste`, or the empty string. */
export function formatLineWaste({ wastePercent = '0' }: EstimateLine, locale: Locale): string {
  return isZero(wastePercent) ? '' : `${formatPercent(wastePercent, locale)} waste`;
}

/** `2 rolls` or `1 roll of 72″, 2 rolls of 96″`. Empty when the quantity is that count. */
export function formatLinePackages(
  line: EstimateLine,
  unitSystem: UnitSystem,
  locale: Locale,
): string {
  return (line.packageCounts ?? [])
    .filter(({ unit }) => unit !== line.unit)
    .map(({ unit, count, widthUm }) =>
      widthUm === null
        ? formatCount(count, unit)
        : `${formatCount(count, unit)} of ${formatMinorUnitLength(widthUm, unitSystem, locale)}`,
    )
    .join(', ');
}
