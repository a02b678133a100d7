import type { CutPlan } from '../../../src/utils/cutPlan/CutPlan';
import { planCuts } from '../../../src/utils/cutPlan/planCuts';
import { inchesToUm } from '../../support/builders';
import { calculateExcessPercent, CUT_PLAN_CASES } from '../../support/cutPlanCases';

function planInInches(rollWidths: number[], sizes: [number, number][], rollLength = 1200) {
  return planCuts({
    rollWidthsUm: rollWidths.map(inchesToUm),
    rollLengthUm: inchesToUm(rollLength),
    pieces: sizes.map(([width, height], index) => ({
      id: `piece-${index + 1}`,
      widthUm: inchesToUm(width),
      heightUm: inchesToUm(height),
    })),
  });
}

function listRollsInInches(plan: CutPlan) {
  return plan.rolls.map((roll) => ({
    width: roll.widthUm / 25_400,
    stripLengths: roll.strips.map((strip) => strip.lengthUm / 25_400),
  }));
}

describe('planCuts', () => {
  test('returns no rolls for no pieces', () => {
    expect(planInInches([96], [])).toEqual({ rolls: [], oversizePieceIds: [] });
  });

  test('rotates a piece when that pulls less', () => {
    expect(planInInches([96], [[40, 90]]).rolls).toEqual([
      {
        widthUm: 2_438_400,
        strips: [{ lengthUm: 1_016_000, placements: [{ pieceId: 'piece-1', isRotated: true }] }],
      },
    ]);
  });

  test('puts pieces side by side in one strip', () => {
    const plan = planInInches(
      [96],
      [
        [34, 82],
        [60, 82],
      ],
    );

    expect(listRollsInInches(plan)).toEqual([{ width: 96, stripLengths: [82] }]);
  });

  test('chooses the roll width that pulls the least area', () => {
    const plan = planInInches([108, 36, 72], [[70, 100]]);

    expect(listRollsInInches(plan)).toEqual([{ width: 72, stripLengths: [100] }]);
  });

  test('shares a wide strip that saves area only with a third piece', () => {
    const plan = planInInches([36, 96], Array(3).fill([32, 100]));

    expect(listRollsInInches(plan)).toEqual([{ width: 96, stripLengths: [100] }]);
  });

  test('uses one width when a second width saves no area', () => {
    const plan = planInInches([36, 72], Array(3).fill([36, 100]));

    expect(listRollsInInches(plan)).toEqual([{ width: 36, stripLengths: [100, 100, 100] }]);
  });

  test('fills two rolls where first-fit decreasing needs three', () => {
    const plan = planInInches(
      [96],
      [600, 480, 360, 360, 360, 240].map((length) => [96, length]),
    );

    expect(listRollsInInches(plan)).toEqual([
      { width: 96, stripLengths: [600, 360, 240] },
      { width: 96, stripLengths: [480, 360, 360] },
    ]);
  });

  test.each([
    ['as wide as the roll', 96, 120, 1200],
    ['as long as the roll', 50, 120, 120],
    ['longer than the roll that fits across it', 50, 90, 84],
  ])('places a piece %s', (_description, width, height, rollLength) => {
    expect(planInInches([96], [[width, height]], rollLength).rolls).toHaveLength(1);
  });

  test.each([
    ['wider than every roll', [72, 96], 96.125, 120],
    ['longer than the roll', [96], 50, 1200.125],
    ['with no roll widths', [], 10, 10],
  ])('reports a piece %s as oversize', (_description, rollWidths, width, height) => {
    expect(planInInches(rollWidths, [[width, height]])).toEqual({
      rolls: [],
      oversizePieceIds: ['piece-1'],
    });
  });

  test('rejects a roll length of 0', () => {
    expect(() => planInInches([96], [[10, 10]], 0)).toThrow(
      'rollLengthUm must be positive, received 0',
    );
  });

  test('rejects a piece size that is NaN', () => {
    expect(() => planInInches([96], [[NaN, 10]])).toThrow(
      'widthUm of piece piece-1 must be positive, received NaN',
    );
  });
});

describe('planCuts on jobs with a proven optimum', () => {
  const excessPercents = CUT_PLAN_CASES.map(calculateExcessPercent);

  test('pulls at most 0.45% more area on average', () => {
    const sum = excessPercents.reduce((total, percent) => total + percent);

    expect(sum / excessPercents.length).toBeLessThanOrEqual(0.45);
  });

  test('pulls at most 3.5% more area on any job', () => {
    expect(Math.max(...excessPercents)).toBeLessThanOrEqual(3.5);
  });
});
