import type { BigSource } from 'big.js';
import { divideRounded } from '../decimal/arithmetic';
import type { LineInput, Measure } from '../model/estimateLine';
import type { AreaUnit, LengthUnit, UnitSystem } from '../model/fields';
import { QUANTITY_FRACTION_DIGITS } from '../model/limits';
import { UNIT_SIZES, UNIT_SYSTEMS } from '../units/unitSizes';

export type LineMeasure = Pick<LineInput, 'quantity' | 'unit' | 'convertedMeasure'>;

function convertToUnit(exactSize: BigSource, unit: AreaUnit | LengthUnit): Measure {
  const quantity = divideRounded(exactSize, UNIT_SIZES[unit], QUANTITY_FRACTION_DIGITS);
  return { quantity: quantity.toFixed(), unit };
}

/** Expresses `exactSize` (µm or µm²) in `rateUnit`, and in the project's unit when that differs. */
export function buildLineMeasure(
  exactSize: BigSource,
  rateUnit: AreaUnit | LengthUnit,
  projectUnits: UnitSystem,
): LineMeasure {
  const { areaUnit, lengthUnit } = UNIT_SYSTEMS[projectUnits];
  const projectUnit = rateUnit === 'sqft' || rateUnit === 'm2' ? areaUnit : lengthUnit;
  const measure = convertToUnit(exactSize, rateUnit);
  if (projectUnit === rateUnit) return measure;
  return { ...measure, convertedMeasure: convertToUnit(exactSize, projectUnit) };
}
