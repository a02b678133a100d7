import type { UnitSystem } from '../model/fields';
import { UM_PER_CENTIMETER, UM_PER_FOOT, UM_PER_INCH, UM_PER_METER } from '../units/unitSizes';
import type { TemplateInput, TemplateKind } from './TemplateInput';

/** With a cut allowance on both sides, a bay this wide fits an 84 in roll. */
const MAX_SUGGESTED_BAY_WIDTH_UM = 2 * UM_PER_METER;

type TemplateSizes = { wallHeightUm: number; riseUm: number; chairRailUm: number };

export const DEFAULT_TEMPLATE_SIZES: Record<UnitSystem, TemplateSizes> = {
  imperial: {
    wallHeightUm: 9 * UM_PER_FOOT,
    riseUm: 3 * UM_PER_FOOT,
    chairRailUm: 30 * UM_PER_INCH,
  },
  metric: {
    wallHeightUm: 270 * UM_PER_CENTIMETER,
    riseUm: 90 * UM_PER_CENTIMETER,
    chairRailUm: 80 * UM_PER_CENTIMETER,
  },
};

export function getTemplateDefaults(
  kind: TemplateKind,
  unitSystem: UnitSystem,
): TemplateSizes & Pick<TemplateInput, 'doorCount' | 'wallCount'> {
  return {
    ...DEFAULT_TEMPLATE_SIZES[unitSystem],
    doorCount: kind === 'lanai' ? 1 : 2,
    wallCount: 3,
  };
}

export function suggestBayCount(lengthUm: number): number {
  return Math.max(1, Math.ceil(lengthUm / MAX_SUGGESTED_BAY_WIDTH_UM));
}
