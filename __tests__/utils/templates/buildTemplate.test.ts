import fc from 'fast-check';
import { sumPanelAreas } from '../../../src/utils/geometry/panelArea';
import { layOutEnclosure } from '../../../src/utils/layout/layOutEnclosure';
import type { Vector3 } from '../../../src/utils/layout/vector3';
import { panelSchema } from '../../../src/utils/model/panel';
import { sectionSchema } from '../../../src/utils/model/section';
import { buildTemplate } from '../../../src/utils/templates/buildTemplate';
import { countTemplatePanels } from '../../../src/utils/templates/countTemplatePanels';
import type { TemplateInput } from '../../../src/utils/templates/TemplateInput';
import { assertProperty } from '../../support/assertProperty';
import { buildEnclosure, buildTemplateInput, validTemplateArbitrary } from './templateInputs';

const TOLERANCE_UM = 100;

function calculateSurfaceArea(input: TemplateInput) {
  const { lengthUm: length, depthUm: depth, wallHeightUm: height, riseUm: rise } = input;
  const wallArea = (length + 2 * depth) * height;
  switch (input.kind) {
    case 'lanai':
      return (length + (input.wallCount - 1) * depth) * height;
    case 'flat':
      return wallArea + length * depth;
    case 'shed':
      return wallArea + length * Math.hypot(depth, rise) + depth * rise;
    case 'gable':
      return wallArea + 2 * depth * Math.hypot(length / 2, rise) + (length * rise) / 2;
    case 'mansard': {
      const sideInset = length / input.lengthBayCount;
      const frontInset = depth / input.depthBayCount;
      const frontArea = (length - sideInset) * Math.hypot(frontInset, rise);
      const sideArea = (depth - frontInset / 2) * Math.hypot(sideInset, rise);
      return wallArea + frontArea + 2 * sideArea + (length - 2 * sideInset) * (depth - frontInset);
    }
  }
}

function measureDistance(first: Vector3, second: Vector3) {
  return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
}

function interpolateVertex(start: Vector3, end: Vector3, ratio: number) {
  return {
    x: start.x + (end.x - start.x) * ratio,
    y: start.y + (end.y - start.y) * ratio,
    z: start.z + (end.z - start.z) * ratio,
  };
}

function isOnEdge(point: Vector3, [start, end]: Vector3[]) {
  const ratio = Math.min(1, measureDistance(start, point) / measureDistance(start, end));
  return measureDistance(point, interpolateVertex(start, end, ratio)) < TOLERANCE_UM;
}

/** The panel edges that touch neither another panel, the ground nor the house. */
function listOpenEdges(input: TemplateInput) {
  const edges = layOutEnclosure(buildEnclosure(input)).flatMap(({ vertices }) =>
    vertices.map((start, index) => [start, vertices[(index + 1) % vertices.length]]),
  );
  const houseZ = Math.min(...edges.map(([start]) => start.z));
  return edges.filter((edge) => {
    const midpoint = interpolateVertex(edge[0], edge[1], 0.5);
    if (midpoint.y < TOLERANCE_UM || midpoint.z < houseZ + TOLERANCE_UM) return false;
    return !edges.some((other) => other !== edge && isOnEdge(midpoint, other));
  });
}

test.each([
  ['lanai', []],
  ['flat', ['Roof: 35']],
  ['shed', ['Left riser: 5', 'Right riser: 5', 'Roof: 35']],
  ['gable', ['Gable: 8', 'Left roof: 20', 'Right roof: 20']],
  ['mansard', ['Left riser: 5', 'Front riser: 7', 'Right riser: 5', 'Roof: 20']],
] as const)('buildTemplate gives a %s the roof sections %j', (kind, expected) => {
  const roofs = buildTemplate(buildTemplateInput({ kind })).filter((plan) => plan.kind === 'roof');

  expect(roofs.map((plan) => `${plan.name}: ${plan.panels.length}`)).toEqual(expected);
});

test.each([
  [1, ['Front wall']],
  [2, ['Front wall', 'Side wall']],
  [3, ['Left wall', 'Front wall', 'Right wall']],
])('buildTemplate gives a lanai with wallCount %d the sections %j', (wallCount, expected) => {
  const plans = buildTemplate(buildTemplateInput({ kind: 'lanai', wallCount }));

  expect(plans.map((plan) => plan.name)).toEqual(expected);
});

test('buildTemplate marks every size as estimated', () => {
  const sources = buildEnclosure().panels.map((panel) => panel.dimensionSource);

  expect(new Set(sources)).toEqual(new Set(['estimated']));
});

test('buildTemplate matches the surface area of the solid within 0.1%', () => {
  assertProperty(
    fc.property(validTemplateArbitrary, (input) => {
      const areaUm2 = sumPanelAreas(buildEnclosure(input).panels).toNumber();
      expect(Math.abs(areaUm2 / calculateSurfaceArea(input) - 1)).toBeLessThan(0.001);
    }),
    300,
  );
});

test('buildTemplate makes a roof that meets its walls with no gap', () => {
  const cageArbitrary = validTemplateArbitrary.filter((input) => input.kind !== 'lanai');
  assertProperty(
    fc.property(cageArbitrary, (input) => {
      expect(listOpenEdges(input)).toEqual([]);
    }),
    50,
  );
});

test('buildTemplate makes doorCount doors', () => {
  assertProperty(
    fc.property(validTemplateArbitrary, (input) => {
      const doors = buildEnclosure(input).panels.filter((panel) => panel.panelType === 'door');
      expect(doors).toHaveLength(input.doorCount);
    }),
  );
});

test('buildTemplate makes only rows that the schemas accept', () => {
  assertProperty(
    fc.property(validTemplateArbitrary, (input) => {
      const { sections, panels } = buildEnclosure(input);
      expect(sectionSchema.array().safeParse(sections).error).toBeUndefined();
      expect(panelSchema.array().safeParse(panels).error).toBeUndefined();
    }),
    300,
  );
});

test('countTemplatePanels equals the number of panels that buildTemplate makes', () => {
  assertProperty(
    fc.property(validTemplateArbitrary, (input) => {
      expect(buildEnclosure(input).panels).toHaveLength(countTemplatePanels(input));
    }),
  );
});
