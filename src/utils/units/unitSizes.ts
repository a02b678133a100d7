import type { AreaUnit, LengthUnit, UnitSystem } from '../model/fields';

const UM_PER_MILLIMETER = 1_000;
export const UM_PER_CENTIMETER = 10_000;
export const UM_PER_METER = 1_000_000;
export const UM_PER_EIGHTH_INCH = 3_175;
export const UM_PER_INCH = 25_400;
export const UM_PER_FOOT = 304_800;

/** Micrometers per length unit, and square micrometers per area unit. */
export const UNIT_SIZES: Record<AreaUnit | LengthUnit, number> = {
  ft: UM_PER_FOOT,
  m: UM_PER_METER,
  sqft: UM_PER_FOOT * UM_PER_FOOT,
  m2: UM_PER_METER * UM_PER_METER,
};

type UnitSystemDefinition = {
  majorUnitUm: number;
  minorUnitUm: number;
  /** The step that entered lengths round to. */
  resolutionUm: number;
  lengthUnit: LengthUnit;
  areaUnit: AreaUnit;
};

export const UNIT_SYSTEMS: Record<UnitSystem, UnitSystemDefinition> = {
  imperial: {
    majorUnitUm: UM_PER_FOOT,
    minorUnitUm: UM_PER_INCH,
    resolutionUm: UM_PER_EIGHTH_INCH,
    lengthUnit: 'ft',
    areaUnit: 'sqft',
  },
  metric: {
    majorUnitUm: UM_PER_METER,
    minorUnitUm: UM_PER_CENTIMETER,
    resolutionUm: UM_PER_MILLIMETER,
    lengthUnit: 'm',
    areaUnit: 'm2',
  },
};
