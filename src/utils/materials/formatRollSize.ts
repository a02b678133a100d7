import { divideRounded } from '../decimal/arithmetic';
import { formatDecimal } from '../format/formatDecimal';
import type { UnitSystem } from '../model/fields';
import type { Locale } from '../model/locale';
import type { Material } from '../model/material';
import { formatMinorUnitLength } from '../units/formatLength';
import { UNIT_SYSTEMS } from '../units/unitSizes';

/** `72″, 96″ × 100 ft`, `1,000 ft`, or the empty string without a roll length. */
export function formatRollSize(
  { rollWidthsUm, rollLengthUm }: Pick<Material, 'rollWidthsUm' | 'rollLengthUm'>,
  unitSystem: UnitSystem,
  locale: Locale,
): string {
  if (rollLengthUm === null) return '';
  const { majorUnitUm, lengthUnit } = UNIT_SYSTEMS[unitSystem];
  const length = formatDecimal(divideRounded(rollLengthUm, majorUnitUm, 2).toFixed(), locale);
  const widths = rollWidthsUm.map((widthUm) => formatMinorUnitLength(widthUm, unitSystem, locale));
  return [widths.join(', '), `${length} ${lengthUnit}`].filter(Boolean).join(' × ');
}
