import type { UnitSystem } from '../model/fields';
import type { Material, MaterialKind } from '../model/material';
import { UM_PER_CENTIMETER, UM_PER_FOOT, UM_PER_INCH, UM_PER_METER } from '../units/unitSizes';

/** A starting point for the material form. It has no price: that is the user's own. */
export type MaterialPreset = Pick<Material, 'kind' | 'name'>;

export const MATERIAL_PRESETS: MaterialPreset[] = [
  { kind: 'mesh', name: '18×14 mesh' },
  { kind: 'mesh', name: '20×20 no-see-um mesh' },
  { kind: 'mesh', name: 'Polyester mesh' },
  { kind: 'mesh', name: 'Pet mesh' },
  { kind: 'spline', name: 'Flat spline' },
  { kind: 'spline', name: 'Round spline' },
];

export const COMMON_ROLL_WIDTHS_UM: Record<UnitSystem, number[]> = {
  imperial: [36, 48, 60, 72, 84, 96, 108, 120].map((inches) => inches * UM_PER_INCH),
  metric: [100, 120, 150, 180, 200, 250, 300].map((centimeters) => centimeters * UM_PER_CENTIMETER),
};

export const COMMON_ROLL_LENGTHS_UM: Record<UnitSystem, Record<MaterialKind, number>> = {
  imperial: { mesh: 100 * UM_PER_FOOT, spline: 1000 * UM_PER_FOOT },
  metric: { mesh: 30 * UM_PER_METER, spline: 300 * UM_PER_METER },
};

export const COMMON_WASTE_PERCENT = '10';
