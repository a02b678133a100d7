import fc from 'fast-check';
import { listWasteShortfalls } from '../../../src/utils/cutPlan/listWasteShortfalls';
import { assertProperty } from '../../support/assertProperty';
import { buildJob, buildMesh, buildPanels } from '../../support/builders';
import { buildCustomArea, buildSize, buildSizedPanels } from '../../support/buildSizedPanels';

describe('listWasteShortfalls', () => {
  test('rounds a real waste of 65.3% up to 66%', () => {
    expect(listWasteShortfalls(buildJob({ panels: buildSizedPanels(10, 60, 120) }))).toMatchObject([
      { mesh: { id: 'mesh-1' }, billedWastePercent: '10', realWastePercent: '66' },
    ]);
  });

  test('reports nothing when the plan uses exactly the billed area', () => {
    const job = buildJob({
      business: { cutAllowanceUm: 0 },
      materials: [buildMesh({ wastePercent: '20' })],
      panels: buildSizedPanels(1, 80, 120),
    });

    expect(listWasteShortfalls(job)).toEqual([]);
  });

  test('reports nothing when 65.5% is billed for a real waste of 65.3%', () => {
    const job = buildJob({
      panels: buildSizedPanels(10, 60, 120),
      estimate: { wasteOverrides: { 'mesh-1': '65.5' } },
    });

    expect(listWasteShortfalls(job)).toEqual([]);
  });

  // (96 × 124 + 124 × 124) / (60 × 120 + 120 × 120) = 1.263
  test.each([
    ['an oversize panel', buildSize(120, 120)],
    ['a custom area', buildCustomArea(100)],
  ])('counts %s as its piece with no offcut', (_description, overrides) => {
    const job = buildJob({ panels: buildPanels([buildSize(60, 120), overrides]) });

    expect(listWasteShortfalls(job)).toMatchObject([{ realWastePercent: '27' }]);
  });

  test('reports nothing for a mesh with no planned cut', () => {
    expect(listWasteShortfalls(buildJob({ panels: buildPanels([buildCustomArea(4)]) }))).toEqual(
      [],
    );
  });

  test('reports nothing when the whole rolls billed hold the plan', () => {
    const job = buildJob({
      materials: [buildMesh({ unit: 'roll' })],
      panels: buildSizedPanels(10, 60, 120),
    });

    expect(listWasteShortfalls(job)).toEqual([]);
  });

  test('reports a mesh priced by the roll when its remainder is smaller than a custom area', () => {
    const job = buildJob({
      materials: [buildMesh({ unit: 'roll' })],
      panels: buildPanels([...Array(9).fill(buildSize(60, 120)), buildCustomArea(100)]),
    });

    expect(listWasteShortfalls(job)).toMatchObject([{ realWastePercent: '55' }]);
  });

  test('reports nothing after the real waste is stored as the override', () => {
    const sideArbitrary = fc.integer({ min: 1, max: 3_500_000 });
    const panelArbitrary = fc.oneof(
      fc.record({ widthUm: sideArbitrary, heightUm: sideArbitrary }),
      fc.integer({ min: 1, max: 200 }).map(buildCustomArea),
    );

    assertProperty(
      fc.property(
        fc.array(panelArbitrary),
        fc.constantFrom('sqft', 'm2', 'roll'),
        (sizes, unit) => {
          const overrides = { materials: [buildMesh({ unit })], panels: buildPanels(sizes) };
          const wasteOverrides = Object.fromEntries(
            listWasteShortfalls(buildJob(overrides)).map(({ mesh, realWastePercent }) => [
              mesh.id,
              realWastePercent,
            ]),
          );

          expect(
            listWasteShortfalls(buildJob({ ...overrides, estimate: { wasteOverrides } })),
          ).toEqual([]);
        },
      ),
    );
  });
});
