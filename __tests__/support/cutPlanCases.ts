import type { CutPlan, CutPlanInput } from '../../src/utils/cutPlan/CutPlan';
import { planCuts } from '../../src/utils/cutPlan/planCuts';
import fixtureCases from '../fixtures/cut-plan-cases.json';

export type CutPlanCase = { name: string; input: CutPlanInput; optimalAreaUm2: number };

/** Generated cutting jobs, each with its proven minimum area. */
export const CUT_PLAN_CASES: CutPlanCase[] = fixtureCases.map(
  ({ name, rolls, pieces, lowerBoundMm2 }) => ({
    name,
    input: {
      rollWidthsUm: rolls.map((roll) => roll.widthMm * 1_000),
      rollLengthUm: Math.min(...rolls.map((roll) => roll.lengthMm * 1_000)),
      pieces: pieces.flatMap(({ widthMm, heightMm, count }, sizeIndex) =>
        Array.from({ length: count }, (_, copyIndex) => ({
          id: `${sizeIndex}-${copyIndex}`,
          widthUm: widthMm * 1_000,
          heightUm: heightMm * 1_000,
        })),
      ),
    },
    optimalAreaUm2: lowerBoundMm2 * 1_000_000,
  }),
);

export function calculatePulledArea(plan: CutPlan) {
  return plan.rolls
    .flatMap((roll) => roll.strips.map((strip) => roll.widthUm * strip.lengthUm))
    .reduce((sum, areaUm2) => sum + areaUm2, 0);
}

/** The area that `planCuts` pulls above the optimum, as a percentage of the optimum. */
export function calculateExcessPercent({ input, optimalAreaUm2 }: CutPlanCase) {
  return (calculatePulledArea(planCuts(input)) / optimalAreaUm2 - 1) * 100;
}
