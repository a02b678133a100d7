import fc from 'fast-check';
import type { CutPlan, CutPlanInput, Piece, RollStock } from '../../../src/utils/cutPlan/CutPlan';
import { planCuts } from '../../../src/utils/cutPlan/planCuts';
import { assertProperty } from '../../support/assertProperty';
import { calculatePulledArea } from '../../support/cutPlanCases';

// Whole feet produce exact fits and ties, which arbitrary sizes almost never do.
const sizeArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 10 }).map((feet) => feet * 304_800),
  fc.integer({ min: 1, max: 3_200_000 }),
);

const inputArbitrary = fc.record({
  rollWidthsUm: fc.array(sizeArbitrary, { minLength: 1, maxLength: 4 }),
  rollLengthUm: fc.oneof(sizeArbitrary, fc.constantFrom(7_620_000, 30_480_000)),
  pieces: fc
    .array(fc.record({ widthUm: sizeArbitrary, heightUm: sizeArbitrary }), {
      maxLength: 60,
      size: 'max',
    })
    .map((sizes) => sizes.map((size, index) => ({ id: `piece-${index}`, ...size }))),
});

function assertPlanProperty(assertPlan: (plan: CutPlan, input: CutPlanInput) => void) {
  assertProperty(
    fc.property(inputArbitrary, (input) => assertPlan(planCuts(input), input)),
    200,
  );
}

function listStrips(plan: CutPlan, { pieces }: CutPlanInput) {
  return plan.rolls.flatMap((roll) =>
    roll.strips.map(({ lengthUm, placements }) => ({
      rollWidthUm: roll.widthUm,
      lengthUm,
      pieces: placements.map(({ pieceId, isRotated }) => {
        const { id, widthUm, heightUm } = pieces.find((piece) => piece.id === pieceId)!;
        return isRotated
          ? { id, acrossUm: heightUm, alongUm: widthUm }
          : { id, acrossUm: widthUm, alongUm: heightUm };
      }),
    })),
  );
}

/** The area of the smallest strip that holds only `piece`, or Infinity when there is none. */
function calculateSingleCutArea({ widthUm, heightUm }: Piece, stock: RollStock) {
  const areasUm2 = stock.rollWidthsUm.flatMap((rollWidthUm) => [
    widthUm <= rollWidthUm && heightUm <= stock.rollLengthUm ? rollWidthUm * heightUm : Infinity,
    heightUm <= rollWidthUm && widthUm <= stock.rollLengthUm ? rollWidthUm * widthUm : Infinity,
  ]);
  return Math.min(...areasUm2);
}

function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

describe('planCuts', () => {
  test('places every piece once or reports it as oversize', () => {
    assertPlanProperty((plan, input) => {
      const placedIds = listStrips(plan, input).flatMap(({ pieces }) => pieces.map(({ id }) => id));

      expect([...placedIds, ...plan.oversizePieceIds].sort()).toEqual(
        input.pieces.map(({ id }) => id).sort(),
      );
    });
  });

  test('reports exactly the pieces that fit no roll', () => {
    assertPlanProperty((plan, input) => {
      const expectedIds = input.pieces
        .filter((piece) => calculateSingleCutArea(piece, input) === Infinity)
        .map(({ id }) => id);

      expect(new Set(plan.oversizePieceIds)).toEqual(new Set(expectedIds));
    });
  });

  test('makes no strip wider than its roll', () => {
    assertPlanProperty((plan, input) => {
      for (const { pieces, rollWidthUm } of listStrips(plan, input)) {
        expect(sumValues(pieces.map((piece) => piece.acrossUm))).toBeLessThanOrEqual(rollWidthUm);
      }
    });
  });

  test('makes each strip as long as its longest piece', () => {
    assertPlanProperty((plan, input) => {
      for (const { pieces, lengthUm } of listStrips(plan, input)) {
        expect(lengthUm).toBe(Math.max(...pieces.map((piece) => piece.alongUm)));
      }
    });
  });

  test('uses only stocked widths', () => {
    assertPlanProperty((plan, input) => {
      expect(input.rollWidthsUm).toEqual(
        expect.arrayContaining(plan.rolls.map((roll) => roll.widthUm)),
      );
    });
  });

  test('overdraws no roll', () => {
    assertPlanProperty((plan, { rollLengthUm }) => {
      for (const { strips } of plan.rolls) {
        expect(sumValues(strips.map((strip) => strip.lengthUm))).toBeLessThanOrEqual(rollLengthUm);
      }
    });
  });

  test('pulls no more area than one piece per cut would', () => {
    assertPlanProperty((plan, input) => {
      const singleCutAreasUm2 = input.pieces
        .map((piece) => calculateSingleCutArea(piece, input))
        .filter(Number.isFinite);

      expect(calculatePulledArea(plan)).toBeLessThanOrEqual(sumValues(singleCutAreasUm2));
    });
  });

  test('returns the same plan for any order of pieces and widths', () => {
    const inputPairArbitrary = inputArbitrary.chain((input) =>
      fc
        .record({
          pieces: fc.shuffledSubarray(input.pieces, { minLength: input.pieces.length }),
          rollWidthsUm: fc.shuffledSubarray(input.rollWidthsUm, {
            minLength: input.rollWidthsUm.length,
          }),
        })
        .map((shuffledLists) => ({ input, shuffledInput: { ...input, ...shuffledLists } })),
    );

    assertProperty(
      fc.property(inputPairArbitrary, ({ input, shuffledInput }) => {
        expect(planCuts(shuffledInput)).toEqual(planCuts(input));
      }),
    );
  });
});
