import { RADIANS_PER_DEGREE } from '../layout/angles';
import { FRONT_WALL_INDEX, LEFT_WALL_INDEX, RIGHT_WALL_INDEX } from './listTemplateWalls';
import { buildRectangle, buildSlopedRiser, repeatBay } from './panelShapes';
import { buildSlope, buildSlopeEnds, createVerticalSurface, type Surface } from './roofSurfaces';
import type { SectionPlan } from './SectionPlan';
import type { TemplateInput } from './TemplateInput';

type RoofInput = TemplateInput & { lengthBayUm: number; depthBayUm: number };

/** The front riser follows the three walls and the left riser. */
const FRONT_RISER_INDEX = 4;

function createRoofPlan(name: string, parentIndex: number, surface: Surface): SectionPlan {
  return { name, kind: 'roof', turnDegrees: null, parentIndex, ...surface };
}

function repeatRun(runUm: number, count: number): number[] {
  return Array<number>(count).fill(runUm);
}

function buildFlatRoof(input: RoofInput): SectionPlan[] {
  const runsUm = repeatRun(input.depthBayUm, input.depthBayCount);
  const top = buildSlope(input.lengthBayUm, input.lengthBayCount, runsUm, 0);
  return [createRoofPlan('Roof', FRONT_WALL_INDEX, top)];
}

/** Rises from the front wall to the house. */
function buildShedRoof(input: RoofInput): SectionPlan[] {
  const runsUm = repeatRun(input.depthBayUm, input.depthBayCount);
  const slope = buildSlope(input.lengthBayUm, input.lengthBayCount, runsUm, input.riseUm);
  const { ascending, descending } = buildSlopeEnds(runsUm, input.riseUm);
  return [
    createRoofPlan('Left riser', LEFT_WALL_INDEX, createVerticalSurface(descending)),
    createRoofPlan('Right riser', RIGHT_WALL_INDEX, createVerticalSurface(ascending)),
    createRoofPlan('Roof', FRONT_WALL_INDEX, slope),
  ];
}

/** The ridge is perpendicular to the house. It halves the middle bay of an odd `lengthBayCount`. */
function buildGableRoof(input: RoofInput): SectionPlan[] {
  const runsUm = [
    ...repeatRun(input.lengthBayUm, Math.floor(input.lengthBayCount / 2)),
    ...repeatRun(input.lengthBayUm / 2, input.lengthBayCount % 2),
  ];
  const slope = buildSlope(input.depthBayUm, input.depthBayCount, runsUm, input.riseUm);
  const { ascending, descending } = buildSlopeEnds(runsUm, input.riseUm);
  const gable = createVerticalSurface([...ascending, ...descending]);
  return [
    createRoofPlan('Gable', FRONT_WALL_INDEX, gable),
    createRoofPlan('Left roof', LEFT_WALL_INDEX, slope),
    createRoofPlan('Right roof', RIGHT_WALL_INDEX, slope),
  ];
}

/** Each riser is inset by one bay of the adjacent wall, so every beam meets a wall post. */
function buildMansardRoof(input: RoofInput): SectionPlan[] {
  const { lengthBayUm, lengthBayCount, depthBayUm, depthBayCount, riseUm } = input;
  const frontSlopeUm = Math.hypot(depthBayUm, riseUm);
  const sideSlopeUm = Math.hypot(lengthBayUm, riseUm);
  const sidePitchDegrees = Math.atan2(riseUm, lengthBayUm) / RADIANS_PER_DEGREE;
  const sideBay = [buildRectangle('riser', depthBayUm, sideSlopeUm)];
  const sideBays = repeatBay(sideBay, depthBayCount - 1);
  const runsUm = repeatRun(depthBayUm, depthBayCount - 1);
  const top = buildSlope(lengthBayUm, lengthBayCount - 2, runsUm, 0);
  return [
    createRoofPlan('Left riser', LEFT_WALL_INDEX, {
      pitchDegrees: sidePitchDegrees,
      panels: [...sideBays, buildSlopedRiser(depthBayUm, sideSlopeUm, 0)],
    }),
    createRoofPlan('Front riser', FRONT_WALL_INDEX, {
      pitchDegrees: Math.atan2(riseUm, depthBayUm) / RADIANS_PER_DEGREE,
      panels: [
        buildSlopedRiser(lengthBayUm, 0, frontSlopeUm),
        ...repeatBay([buildRectangle('riser', lengthBayUm, frontSlopeUm)], lengthBayCount - 2),
        buildSlopedRiser(lengthBayUm, frontSlopeUm, 0),
      ],
    }),
    createRoofPlan('Right riser', RIGHT_WALL_INDEX, {
      pitchDegrees: sidePitchDegrees,
      panels: [buildSlopedRiser(depthBayUm, 0, sideSlopeUm), ...sideBays],
    }),
    createRoofPlan('Roof', FRONT_RISER_INDEX, top),
  ];
}

const ROOF_BUILDERS = {
  flat: buildFlatRoof,
  shed: buildShedRoof,
  gable: buildGableRoof,
  mansard: buildMansardRoof,
};

/** `parentIndex` assumes that the three wall plans precede the result. */
export function buildRoofPlans(input: TemplateInput): SectionPlan[] {
  if (input.kind === 'lanai') return [];
  return ROOF_BUILDERS[input.kind]({
    ...input,
    lengthBayUm: input.lengthUm / input.lengthBayCount,
    depthBayUm: input.depthUm / input.depthBayCount,
  });
}
