import fc from 'fast-check';
import { buildSceneModel, MODEL_RADIUS } from '../../../src/utils/scene/buildSceneModel';
import { assertProperty } from '../../support/assertProperty';
import { buildJob, buildPanels } from '../../support/builders';
import { enclosureArbitrary } from '../layout/arbitraries';

function listDistances(positions: Float32Array) {
  return Array.from({ length: positions.length / 3 }, (_, index) =>
    Math.hypot(...positions.subarray(index * 3, index * 3 + 3)),
  );
}

test('buildSceneModel maps each triangle to its panel', () => {
  const model = buildSceneModel(buildJob({ panels: buildPanels([{ shape: 'tri' }, {}]) }));

  expect([[...model.panels.indexes], model.facePanelIds]).toEqual([
    [0, 1, 2, 3, 4, 5, 3, 5, 6],
    ['panel-1', 'panel-2', 'panel-2'],
  ]);
});

test.each([
  ['current', ['0.68', '0.04', '0.02']],
  ['proposed', ['0.01', '0.21', '0.06']],
] as const)('buildSceneModel gives a torn panel in the %s view linear RGB %j', (view, expected) => {
  const { panelColors } = buildSceneModel(buildJob({ panels: buildPanels([{}]) }));

  expect([...panelColors[view].subarray(0, 3)].map((value) => value.toFixed(2))).toEqual(expected);
});

test.each([
  ['wall', 4],
  ['door', 5],
] as const)('buildSceneModel frames a %s panel with %d boxes', (panelType, boxCount) => {
  const { frame } = buildSceneModel(buildJob({ panels: buildPanels([{ panelType }]) }));

  expect(frame.indexes.length / 36).toBe(boxCount);
});

test('buildSceneModel makes every panel pickable', () => {
  assertProperty(
    fc.property(enclosureArbitrary, (enclosure) => {
      const panelIds = new Set(buildSceneModel(enclosure).facePanelIds);
      expect([...panelIds]).toEqual(enclosure.panels.map((panel) => panel.id));
    }),
  );
});

test('buildSceneModel keeps every vertex within MODEL_RADIUS', () => {
  assertProperty(
    fc.property(enclosureArbitrary, (enclosure) => {
      const { panels, frame, deck } = buildSceneModel(enclosure);
      const distances = [panels, frame, deck].flatMap(({ positions }) => listDistances(positions));
      expect(Math.max(...distances)).toBeLessThan(MODEL_RADIUS);
    }),
  );
});
