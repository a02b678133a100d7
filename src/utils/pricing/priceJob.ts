import { countPlannedRolls, planMeshes } from '../cutPlan/planMeshes';
import type { DecimalString } from '../decimal/DecimalString';
import type { Job } from '../model/job';
import { calculateEstimate, type EstimateResult } from './calculateEstimate';

export function priceJob(job: Job): EstimateResult {
  return calculateEstimate(job, countPlannedRolls(planMeshes(job)));
}

/** Equals the total of `priceJob`: a plan changes an amount only for a mesh priced by the roll. */
export function calculateRunningTotal(job: Job): DecimalString {
  const rollPricedMeshes = job.materials.filter((material) => material.unit === 'roll');
  const plans = planMeshes({ ...job, materials: rollPricedMeshes });
  return calculateEstimate(job, countPlannedRolls(plans)).totals.total;
}
