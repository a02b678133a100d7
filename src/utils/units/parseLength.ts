import Big from 'big.js';
import { divideRounded } from '../decimal/arithmetic';
import type { UnitSystem } from '../model/fields';
import { FRACTION_GLYPHS, TRAILING_FRACTION_GLYPH } from './fractionGlyphs';
import { UNIT_SYSTEMS } from './unitSizes';

/** The major unit is feet or meters; the minor unit is inches or centimeters. */
export type LengthInput = { majorUnitText: string; minorUnitText: string };

export type LengthError = 'notANumber' | 'minorUnitOverflow' | 'fractionalMajorUnit';

const UNIT_SUFFIXES: Record<UnitSystem, { major: RegExp; minor: RegExp }> = {
  imperial: { major: /\s*(['’′]|ft\.?|feet|foot)$/i, minor: /\s*(["”″]|''|in\.?|inch(es)?)$/i },
  metric: { major: /\s*m$/i, minor: /\s*cm$/i },
};
const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const MIXED_NUMBER = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*(\d+)$/;

function parseBoxText(text: string, unitSuffix: RegExp): Big | null {
  if (text.trim() === '') return new Big(0);

  const numberText = text
    .trim()
    .replace(unitSuffix, '')
    .replace(TRAILING_FRACTION_GLYPH, (glyph) => ` ${FRACTION_GLYPHS.indexOf(glyph) + 1}/8`)
    .trim();
  if (DECIMAL_NUMBER.test(numberText)) return new Big(numberText.replace(',', '.'));

  const [, integerText = '0', numerator, denominator] = MIXED_NUMBER.exec(numberText) ?? [];
  if (!numerator || !denominator) return null;
  // An improper fraction such as 61/2 is probably 6 1/2 without its space, so it is refused.
  if (new Big(numerator).gte(denominator)) return null;
  return new Big(numerator).div(denominator).plus(integerText);
}

/** Rounds to the nearest ⅛ in or 1 mm. An empty box is 0; the caller checks the range. */
export function parseLength(
  input: LengthInput,
  unitSystem: UnitSystem,
): { lengthUm: number } | { error: LengthError } {
  const majorValue = parseBoxText(input.majorUnitText, UNIT_SUFFIXES[unitSystem].major);
  const minorValue = parseBoxText(input.minorUnitText, UNIT_SUFFIXES[unitSystem].minor);
  if (!majorValue || !minorValue) return { error: 'notANumber' };

  const { majorUnitUm, minorUnitUm, resolutionUm } = UNIT_SYSTEMS[unitSystem];
  const minorUm = minorValue.times(minorUnitUm);
  if (majorValue.gt(0) && minorValue.gt(0)) {
    if (!majorValue.round().eq(majorValue)) return { error: 'fractionalMajorUnit' };
    if (minorUm.gte(majorUnitUm)) return { error: 'minorUnitOverflow' };
  }

  const stepCount = divideRounded(majorValue.times(majorUnitUm).plus(minorUm), resolutionUm, 0);
  return { lengthUm: stepCount.toNumber() * resolutionUm };
}
