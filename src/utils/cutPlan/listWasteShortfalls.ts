import Big from 'big.js';
import { addPercentage, divideRounded, sumDecimals } from '../decimal/arithmetic';
import type { DecimalString } from '../decimal/DecimalString';
import { sumPanelAreas } from '../geometry/panelArea';
import type { LineInput } from '../model/estimateLine';
import type { Job } from '../model/job';
import { MAX_AMOUNT } from '../model/limits';
import type { Material } from '../model/material';
import { buildMaterialLines } from '../pricing/buildMaterialLines';
import type { RollStock } from './CutPlan';
import { calculatePieceSize } from './panelPieces';
import { countPlannedRolls, listWidthUsages, planMeshes, type MeshPlan } from './planMeshes';

export type WasteShortfall = {
  mesh: Material;
  billedWastePercent: DecimalString;
  realWastePercent: DecimalString;
};

/**
 * The estimate also bills the panels that the plan omits. Each counts as its bare piece, the least
 * that it can use, so that its billed area does not hide a shortfall on the others.
 */
function calculateRequiredArea(plan: MeshPlan, cutAllowanceUm: number): Big {
  const pulledAreas = listWidthUsages(plan).map(({ widthUm, lengthUm }) =>
    new Big(widthUm).times(lengthUm),
  );
  const omittedAreas = plan.omittedPanels.map((panel) => {
    const { widthUm, heightUm } = calculatePieceSize(panel, cutAllowanceUm);
    return Math.round(widthUm * heightUm);
  });
  return sumDecimals([...pulledAreas, ...omittedAreas]);
}

function calculateBilledArea(line: LineInput, netArea: Big, stock: RollStock): Big {
  if (line.unit !== 'roll') return addPercentage(netArea, line.wastePercent ?? '0');
  return new Big(line.quantity).times(Math.max(...stock.rollWidthsUm)).times(stock.rollLengthUm);
}

/** A whole number, rounded up so that as a waste override it removes the shortfall. */
export function calculateRealWastePercent(plan: MeshPlan, cutAllowanceUm: number): DecimalString {
  const netArea = sumPanelAreas(plan.panels);
  const requiredArea = calculateRequiredArea(plan, cutAllowanceUm);
  return divideRounded(requiredArea.minus(netArea).times(100), netArea, 0, Big.roundUp).toFixed();
}

/** The meshes of which the cut plan uses more than the estimate bills. */
export function listWasteShortfalls(job: Job): WasteShortfall[] {
  const plans = planMeshes(job);
  const lines = buildMaterialLines(job, countPlannedRolls(plans));
  return plans.flatMap((plan) => {
    const line = lines.find(({ id }) => id === plan.mesh.id);
    if (!line || plan.rolls.length === 0) return [];
    const netArea = sumPanelAreas(plan.panels);
    const requiredArea = calculateRequiredArea(plan, job.business.cutAllowanceUm);
    if (requiredArea.lte(calculateBilledArea(line, netArea, plan.stock))) return [];

    const realWastePercent = calculateRealWastePercent(plan, job.business.cutAllowanceUm);
    // A percentage above this limit cannot be stored as an override.
    if (Number(realWastePercent) > MAX_AMOUNT) return [];
    return [{ mesh: plan.mesh, billedWastePercent: line.wastePercent ?? '0', realWastePercent }];
  });
}
