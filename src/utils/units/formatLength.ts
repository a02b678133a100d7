import { divideRounded } from '../decimal/arithmetic';
import { formatDecimalInput } from '../format/formatDecimal';
import type { UnitSystem } from '../model/fields';
import type { Locale } from '../model/locale';
import { FRACTION_GLYPHS } from './fractionGlyphs';
import type { LengthInput } from './parseLength';
import { roundLength } from './roundLength';
import { UM_PER_CENTIMETER, UM_PER_EIGHTH_INCH, UM_PER_METER, UNIT_SYSTEMS } from './unitSizes';

function formatMinorUnitValue(lengthUm: number, unitSystem: UnitSystem, locale: Locale): string {
  if (unitSystem === 'metric') {
    return formatDecimalInput(divideRounded(lengthUm, UM_PER_CENTIMETER, 1).toFixed(), locale);
  }
  const eighthCount = Math.round(lengthUm / UM_PER_EIGHTH_INCH);
  const inchCount = Math.floor(eighthCount / 8);
  const fractionGlyph = FRACTION_GLYPHS[(eighthCount % 8) - 1] ?? '';
  return inchCount === 0 && fractionGlyph ? fractionGlyph : `${inchCount}${fractionGlyph}`;
}

/** The text of a length field's two boxes. Null gives empty boxes. */
export function formatLengthInput(
  lengthUm: number | null,
  unitSystem: UnitSystem,
  locale: Locale,
): LengthInput {
  if (lengthUm === null) return { majorUnitText: '', minorUnitText: '' };
  const { majorUnitUm } = UNIT_SYSTEMS[unitSystem];
  // Rounding precedes the split, so the minor unit never reaches 12 in or 100 cm.
  const roundedUm = roundLength(lengthUm, unitSystem);
  return {
    majorUnitText: String(Math.floor(roundedUm / majorUnitUm)),
    minorUnitText: formatMinorUnitValue(roundedUm % majorUnitUm, unitSystem, locale),
  };
}

/** `8′6½″` or `2.60 m`. */
export function formatLength(lengthUm: number, unitSystem: UnitSystem, locale: Locale): string {
  if (unitSystem === 'metric') {
    return `${formatDecimalInput(divideRounded(lengthUm, UM_PER_METER, 2).toFixed(2), locale)} m`;
  }
  const { majorUnitText, minorUnitText } = formatLengthInput(lengthUm, unitSystem, locale);
  return `${majorUnitText}′${minorUnitText}″`;
}

/** `102½″` or `260.4 cm`, as roll widths and cuts are read from a tape. */
export function formatMinorUnitLength(
  lengthUm: number,
  unitSystem: UnitSystem,
  locale: Locale,
): string {
  const valueText = formatMinorUnitValue(lengthUm, unitSystem, locale);
  return unitSystem === 'metric' ? `${valueText} cm` : `${valueText}″`;
}
