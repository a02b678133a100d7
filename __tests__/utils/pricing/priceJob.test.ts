import fc from 'fast-check';
import { calculateRunningTotal, priceJob } from '../../../src/utils/pricing/priceJob';
import { assertProperty } from '../../support/assertProperty';
import { buildJob, buildMesh, buildPanels, buildSpline, inchesToUm } from '../../support/builders';
import { buildSize, buildSizedPanels } from '../../support/buildSizedPanels';

describe('priceJob', () => {
  test('bills two 8′ × 100′ rolls for ten 5′ × 10′ panels that are one roll by area', () => {
    const job = buildJob({
      materials: [buildMesh({ unit: 'roll', unitCost: '180' })],
      panels: buildSizedPanels(10, 60, 120),
    });

    expect(priceJob(job).lines[0]).toMatchObject({ quantity: '2', unit: 'roll', amount: '360.00' });
  });

  test('bills the roll count by area when it exceeds the planned count', () => {
    const job = buildJob({
      materials: [buildMesh({ unit: 'roll', wastePercent: '100' })],
      panels: buildSizedPanels(9, 60, 120),
    });

    expect(priceJob(job).lines[0]).toMatchObject({ quantity: '2', unit: 'roll' });
  });

  test('shows the planned roll count beside a quantity of area plus waste', () => {
    expect(priceJob(buildJob({ panels: buildSizedPanels(10, 60, 120) })).lines[0]).toMatchObject({
      quantity: '550',
      unit: 'sqft',
      packageCounts: [{ unit: 'roll', widthUm: null, count: 2 }],
    });
  });

  test('counts the rolls of each width for a mesh with several widths', () => {
    const job = buildJob({
      materials: [buildMesh({ rollWidthsUm: [36, 72, 96].map(inchesToUm) })],
      panels: buildPanels([...Array(10).fill(buildSize(68, 120)), buildSize(92, 120)]),
    });

    expect(priceJob(job).lines[0]?.packageCounts).toEqual([
      { unit: 'roll', widthUm: inchesToUm(72), count: 2 },
      { unit: 'roll', widthUm: inchesToUm(96), count: 1 },
    ]);
  });
});

describe('calculateRunningTotal', () => {
  test('includes the planned rolls of a mesh priced by the roll', () => {
    const job = buildJob({
      materials: [buildMesh({ unit: 'roll', unitCost: '180' })],
      panels: buildSizedPanels(10, 60, 120),
    });

    expect(calculateRunningTotal(job)).toBe('360.00');
  });

  test('equals the total of priceJob', () => {
    const materials = [
      buildMesh({ rollWidthsUm: [72, 96].map(inchesToUm) }),
      buildMesh({ id: 'mesh-2', unit: 'roll', unitCost: '60', rollLengthUm: inchesToUm(300) }),
      buildSpline(),
    ];
    const sideArbitrary = fc.integer({ min: 300_000, max: 3_200_000 });
    const panelArbitrary = fc.record({
      widthUm: sideArbitrary,
      heightUm: sideArbitrary,
      meshMaterialId: fc.constantFrom('mesh-1', 'mesh-2', null),
    });

    assertProperty(
      fc.property(fc.array(panelArbitrary, { maxLength: 40, size: 'max' }), (overridesList) => {
        const job = buildJob({ materials, panels: buildPanels(overridesList) });

        expect(calculateRunningTotal(job)).toBe(priceJob(job).totals.total);
      }),
    );
  });
});
