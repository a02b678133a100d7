import Big from 'big.js';
import { calculateRealWastePercent } from '../cutPlan/listWasteShortfalls';
import { countPlannedRolls, planMeshes, type MeshPlan } from '../cutPlan/planMeshes';
import type { DecimalString } from '../decimal/DecimalString';
import type { Job } from '../model/job';
import type { Material } from '../model/material';
import { calculateEstimate, type EstimateResult } from './calculateEstimate';

/**
 * An override was the real waste of an earlier cut plan. It must not overbill after the panels
 * change, or in an option with other panels.
 */
function limitWasteOverrides(job: Job, plans: MeshPlan[]): Job {
  const wasteOverrides = { ...job.estimate.wasteOverrides };
  for (const plan of plans) {
    const { id, wastePercent } = plan.mesh;
    const override = wasteOverrides[id];
    if (override === undefined) continue;
    const realWastePercent = calculateRealWastePercent(plan, job.business.cutAllowanceUm);
    const limitedPercent = new Big(override).lt(realWastePercent) ? override : realWastePercent;
    wasteOverrides[id] = new Big(limitedPercent).gt(wastePercent) ? limitedPercent : wastePercent;
  }
  return { ...job, estimate: { ...job.estimate, wasteOverrides } };
}

function priceWithPlans(job: Job, plannedMeshes: Material[]): EstimateResult {
  const plans = planMeshes({ ...job, materials: plannedMeshes });
  return calculateEstimate(limitWasteOverrides(job, plans), countPlannedRolls(plans));
}

export function priceJob(job: Job): EstimateResult {
  return priceWithPlans(job, job.materials);
}

/** Equals the total of `priceJob`, but plans only the meshes whose plan can change an amount. */
export function calculateRunningTotal(job: Job): DecimalString {
  const meshes = job.materials.filter(
    ({ id, unit }) => unit === 'roll' || id in job.estimate.wasteOverrides,
  );
  return priceWithPlans(job, meshes).totals.total;
}
