import { planMeshes } from '../../../src/utils/cutPlan/planMeshes';
import { buildJob, buildMesh, buildPanels, feetToUm, inchesToUm } from '../../support/builders';
import { buildSize, buildSizedPanels } from '../../support/buildSizedPanels';

const SIZES = [buildSize(30, 78), buildSize(56, 78)];

function planRolls(overrides: Parameters<typeof buildJob>[0] = {}) {
  return planMeshes(buildJob({ panels: buildPanels(SIZES), ...overrides }))[0]!.rolls;
}

describe('planMeshes', () => {
  test.each([
    ['a reload', {}],
    ['a price change', { materials: [buildMesh({ unitCost: '0.5' })] }],
    ['reordering the panels', { panels: buildPanels(SIZES).reverse() }],
    ['adding a Keep panel', { panels: buildPanels([{ action: 'keep' }, ...SIZES]) }],
  ])('reuses the plan after %s', (_description, overrides) => {
    const rolls = planRolls();

    expect(planRolls(overrides)).toBe(rolls);
  });

  test.each([
    ['a panel size', { panels: buildSizedPanels(2, 30, 60) }],
    ['the cut allowance', { business: { cutAllowanceUm: 0 } }],
    ['a roll width', { materials: [buildMesh({ rollWidthsUm: [inchesToUm(72)] })] }],
    ['the roll length', { materials: [buildMesh({ rollLengthUm: feetToUm(6) })] }],
  ])('plans again after a change to %s', (_description, overrides) => {
    const rolls = planRolls();

    expect(planRolls(overrides)).not.toEqual(rolls);
  });

  test('evicts a plan after 32 newer ones', () => {
    const rolls = planRolls();

    for (let width = 1; width <= 32; width++) planRolls({ panels: buildSizedPanels(1, width, 10) });

    expect(planRolls()).not.toBe(rolls);
  });
});
