import { priceJob } from '../../../src/utils/pricing/priceJob';
import { buildJob, buildMesh, buildPanels, feetToUm } from '../../support/builders';
import { buildCustomArea, buildSizedPanels } from '../../support/buildSizedPanels';

function listLines(overrides: Parameters<typeof buildJob>[0]) {
  return priceJob(buildJob(overrides)).lines;
}

test('a material line multiplies the rounded quantity', () => {
  const [meshLine] = listLines({
    materials: [buildMesh({ unitCost: '1.85' })],
    panels: buildSizedPanels(1, 75, 91),
  });

  expect(meshLine).toMatchObject({ quantity: '52.14', unitPrice: '1.85', amount: '96.46' });
});

test('a Respline panel bills spline and labor but no mesh', () => {
  const lines = listLines({
    panels: buildPanels([{ action: 'respline' }]),
    estimate: { panelRate: '30' },
  });

  expect(lines.map(({ label }) => label)).toEqual(['Flat spline', 'Labor']);
});

test('6,000 sq ft with 10% waste bills exactly 11 rolls of 600 sq ft', () => {
  const [meshLine] = listLines({
    materials: [buildMesh({ unit: 'roll', unitCost: '100', rollWidthsUm: [feetToUm(6)] })],
    panels: buildPanels([buildCustomArea(6_000)]),
  });

  expect(meshLine).toMatchObject({ quantity: '11', unit: 'roll', amount: '1100.00' });
});

test('an archived material keeps pricing its panels', () => {
  const [meshLine] = listLines({
    materials: [buildMesh({ isArchived: true })],
    panels: buildPanels([{}]),
  });

  expect(meshLine.amount).toBe('24.75');
});

test('a markup raises the unit price of a material', () => {
  const [meshLine] = listLines({ panels: buildPanels([{}]), estimate: { markupPercent: '30' } });

  expect(meshLine).toMatchObject({ unitPrice: '0.585', amount: '32.18' });
});

test('no material is billed when materials are included', () => {
  const lines = listLines({
    panels: buildPanels([{}]),
    estimate: { panelRate: '75', areMaterialsIncluded: true },
  });

  expect(lines).toMatchObject([{ label: 'Labor and materials', amount: '75.00' }]);
});

test.each([
  ['the real waste of the current panels', 60, '66'],
  ['the waste of the mesh', 92, '10'],
])(
  'a waste override from an earlier cut plan falls to %s',
  (_description, widthInches, expectedPercent) => {
    const [meshLine] = listLines({
      panels: buildSizedPanels(1, widthInches, 120),
      estimate: { wasteOverrides: { 'mesh-1': '205' } },
    });

    expect(meshLine.wastePercent).toBe(expectedPercent);
  },
);
