import type { BigSource } from 'big.js';
import { divideRounded } from '../decimal/arithmetic';
import { formatDecimal } from '../format/formatDecimal';
import { UNIT_LABELS } from '../format/labels';
import type { UnitSystem } from '../model/fields';
import type { Locale } from '../model/locale';
import { UNIT_SIZES, UNIT_SYSTEMS } from './unitSizes';

/** `85.0 sq ft` or `7.90 m²`. */
export function formatArea(areaUm2: BigSource, unitSystem: UnitSystem, locale: Locale): string {
  const { areaUnit } = UNIT_SYSTEMS[unitSystem];
  const fractionDigits = unitSystem === 'metric' ? 2 : 1;
  const area = divideRounded(areaUm2, UNIT_SIZES[areaUnit], fractionDigits);
  return `${formatDecimal(area.toFixed(), locale, fractionDigits)} ${UNIT_LABELS[areaUnit]}`;
}
