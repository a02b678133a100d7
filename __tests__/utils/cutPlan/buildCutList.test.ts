import { buildCutList } from '../../../src/utils/cutPlan/buildCutList';
import type { Panel } from '../../../src/utils/model/panel';
import {
  buildJob,
  buildMesh,
  buildPanels,
  buildSpline,
  feetToUm,
  inchesToUm,
} from '../../support/builders';
import { buildCustomArea, buildSize, buildSizedPanels } from '../../support/buildSizedPanels';

function listCuts(overridesList: Partial<Panel>[]) {
  const { meshes } = buildCutList(buildJob({ panels: buildPanels(overridesList) }));
  return meshes.flatMap(({ rolls }) => rolls).flatMap(({ cuts }) => cuts);
}

describe("buildCutList for a homeowner's published takeoff", () => {
  const job = buildJob({
    business: { cutAllowanceUm: inchesToUm(1) },
    materials: [
      buildMesh({ rollWidthsUm: [inchesToUm(36)], wastePercent: '0' }),
      buildSpline({ wastePercent: '0' }),
    ],
    panels: buildPanels([
      ...Array(2).fill(buildSize(23.5, 25)),
      ...Array(3).fill(buildSize(26.5, 25.5)),
      ...Array(2).fill(buildSize(23, 26.5)),
    ]),
  });

  test('takes 183.5 in of one 36-inch roll', () => {
    expect(buildCutList(job).meshes[0]?.widthUsages).toEqual([
      { widthUm: inchesToUm(36), count: 1, lengthUm: inchesToUm(183.5) },
    ]);
  });

  test('takes 704 in of spline from one spool', () => {
    expect(buildCutList(job).splines).toMatchObject([{ lengthUm: inchesToUm(704), spoolCount: 1 }]);
  });
});

describe('buildCutList', () => {
  test.each<[string, Partial<Panel>]>([
    ['a rectangle', buildSize(92, 120)],
    ['a rotated rectangle', buildSize(120, 92)],
    ['a triangle', { shape: 'tri', ...buildSize(92, 120) }],
    [
      'a trapezoid with a wider top',
      { shape: 'trap', topWidthUm: inchesToUm(92), ...buildSize(40, 120) },
    ],
  ])('cuts %s as its bounding rectangle plus 2 in on each side', (_description, overrides) => {
    expect(listCuts([overrides])).toMatchObject([
      {
        lengthUm: inchesToUm(124),
        pieces: [{ acrossUm: inchesToUm(96), alongUm: inchesToUm(124) }],
      },
    ]);
  });

  test('puts two pieces side by side in one cut', () => {
    expect(listCuts([buildSize(30, 78), buildSize(56, 78)])).toMatchObject([
      {
        pieces: [{ panels: [{ label: 'F1' }] }, { panels: [{ label: 'F2' }] }],
      },
    ]);
  });

  test('groups identical cuts', () => {
    expect(listCuts([buildSize(90, 120), buildSize(90, 100), buildSize(90, 120)])).toMatchObject([
      { firstNumber: 1, count: 2, pieces: [{ panels: [{ label: 'F1' }, { label: 'F3' }] }] },
      { firstNumber: 3, count: 1, pieces: [{ panels: [{ label: 'F2' }] }] },
    ]);
  });

  test('flags an estimated piece apart from a measured one of the same size', () => {
    const size = buildSize(90, 120);

    expect(listCuts([size, { ...size, dimensionSource: 'estimated' }])).toMatchObject([
      { pieces: [{ isEstimated: false, panels: [{ label: 'F1' }] }] },
      { pieces: [{ isEstimated: true, panels: [{ label: 'F2' }] }] },
    ]);
  });

  test.each<[string, Partial<Panel>]>([
    ['a Keep panel', { action: 'keep' }],
    ['a Respline panel', { action: 'respline' }],
    ['a custom area', buildCustomArea(20)],
    ['an oversize panel', buildSize(102, 120)],
  ])('has no cut for %s', (_description, overrides) => {
    expect(listCuts([overrides])).toEqual([]);
  });

  test.each([
    ['a custom area', buildCustomArea(20), null],
    ['an oversize panel', buildSize(102, 120), buildSize(106, 124)],
    ['a panel without mesh', { ...buildSize(30, 78), meshMaterialId: null }, buildSize(34, 82)],
  ])('lists %s as an unplanned piece', (_description, overrides, size) => {
    const panels = buildPanels([{}, overrides, { ...overrides, action: 'keep' }]);

    expect(buildCutList(buildJob({ panels })).unplannedPieces).toMatchObject([
      { panel: { label: 'F2' }, size },
    ]);
  });

  test('continues on a second roll when the first is too short', () => {
    const { meshes } = buildCutList(buildJob({ panels: buildSizedPanels(10, 60, 120) }));

    expect(meshes[0]?.rolls).toMatchObject([
      { number: 1, pulledLengthUm: feetToUm(93), cuts: [{ count: 9 }] },
      { number: 2, pulledLengthUm: feetToUm(10, 4), cuts: [{ count: 1 }] },
    ]);
  });

  test('plans each mesh on its own rolls', () => {
    const job = buildJob({
      materials: [buildMesh(), buildMesh({ id: 'mesh-2', rollWidthsUm: [inchesToUm(84)] })],
      panels: buildPanels([{}, { meshMaterialId: 'mesh-2' }]),
    });

    expect(buildCutList(job).meshes).toMatchObject([
      { mesh: { id: 'mesh-1' }, rolls: [{ widthUm: inchesToUm(96) }] },
      { mesh: { id: 'mesh-2' }, rolls: [{ widthUm: inchesToUm(84) }] },
    ]);
  });

  test.each([
    ['width', { rollWidthsUm: [] }],
    ['length', { rollLengthUm: null }],
  ])('lists the piece sizes of a mesh with no roll %s', (_dimension, overrides) => {
    const job = buildJob({
      materials: [buildMesh(overrides)],
      panels: buildSizedPanels(1, 30, 78),
    });

    expect(buildCutList(job).unplannedPieces).toMatchObject([
      { mesh: { id: 'mesh-1' }, panel: { label: 'F1' }, size: buildSize(34, 82) },
    ]);
  });

  test("adds the job's waste percentage to the spline length", () => {
    const job = buildJob({
      panels: buildSizedPanels(1, 60, 60),
      estimate: { wasteOverrides: { 'spline-1': '25' } },
    });

    expect(buildCutList(job).splines).toMatchObject([{ lengthUm: feetToUm(25) }]);
  });

  test('has no spool count for a spline with no spool length', () => {
    const job = buildJob({
      materials: [buildSpline({ rollLengthUm: null })],
      panels: buildSizedPanels(1, 60, 60),
    });

    expect(buildCutList(job).splines).toMatchObject([{ spoolCount: null }]);
  });
});
