import Big from 'big.js';
import type { z } from 'zod';
import { divideRounded } from '../decimal/arithmetic';
import type { DecimalString } from '../decimal/DecimalString';
import { formatDecimalInput } from '../format/formatDecimal';
import type { UnitSystem } from '../model/fields';
import { MAX_CUSTOM_AREA_UM2, MAX_FRACTION_DIGITS } from '../model/limits';
import type { Locale } from '../model/locale';
import { formatArea } from '../units/formatArea';
import { UNIT_SIZES, UNIT_SYSTEMS } from '../units/unitSizes';
import { createDecimalInput, RATE_RANGE } from './decimalInput';
import { rejectInput } from './rejectInput';

function getUnitSize(unitSystem: UnitSystem): number {
  return UNIT_SIZES[UNIT_SYSTEMS[unitSystem].areaUnit];
}

function convertArea(areaUm2: number, unitSystem: UnitSystem): DecimalString {
  return divideRounded(areaUm2, getUnitSize(unitSystem), MAX_FRACTION_DIGITS).toFixed();
}

export function formatAreaInput(
  areaUm2: number | null,
  unitSystem: UnitSystem,
  locale: Locale,
): string {
  return areaUm2 === null ? '' : formatDecimalInput(convertArea(areaUm2, unitSystem), locale);
}

/** Gives µm². `storedUm2` is returned unchanged while the field still shows it. */
export function createAreaInput(
  storedUm2: number | null,
  unitSystem: UnitSystem,
  locale: Locale,
): z.ZodType<number, string> {
  return createDecimalInput(RATE_RANGE, locale).transform((area, context) => {
    if (storedUm2 !== null && area === convertArea(storedUm2, unitSystem)) return storedUm2;
    const areaUm2 = new Big(area).times(getUnitSize(unitSystem)).round().toNumber();
    if (areaUm2 > 0 && areaUm2 <= MAX_CUSTOM_AREA_UM2) return areaUm2;
    return rejectInput(
      context,
      `Enter an area up to ${formatArea(MAX_CUSTOM_AREA_UM2, unitSystem, locale)}.`,
    );
  });
}
