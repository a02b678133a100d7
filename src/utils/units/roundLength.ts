import type { UnitSystem } from '../model/fields';
import { UNIT_SYSTEMS } from './unitSizes';

/** Rounds to the nearest ⅛ in or 1 mm. */
export function roundLength(lengthUm: number, unitSystem: UnitSystem): number {
  const { resolutionUm } = UNIT_SYSTEMS[unitSystem];
  return Math.round(lengthUm / resolutionUm) * resolutionUm;
}
