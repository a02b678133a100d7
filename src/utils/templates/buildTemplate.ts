import { RIGHT_ANGLE_DEGREES } from '../layout/angles';
import { buildRoofPlans } from './buildRoofPlans';
import { buildWallBays } from './buildWallPanels';
import { listTemplateWalls } from './listTemplateWalls';
import { markEstimated } from './panelShapes';
import type { SectionPlan } from './SectionPlan';
import type { TemplateInput } from './TemplateInput';

/** `input` must pass `validateTemplate`. */
export function buildTemplate(input: TemplateInput): SectionPlan[] {
  const wallPlans = listTemplateWalls(input).map((wall, index): SectionPlan => ({
    name: wall.name,
    kind: 'wall',
    // Explicit turns keep the corners square when the project has other walls.
    turnDegrees: index === 0 ? null : RIGHT_ANGLE_DEGREES,
    pitchDegrees: 0,
    parentIndex: null,
    panels: buildWallBays(wall),
  }));
  return [...wallPlans, ...buildRoofPlans(input)].map((plan) => ({
    ...plan,
    panels: plan.panels.map(markEstimated),
  }));
}
