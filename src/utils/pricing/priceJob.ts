import type { DecimalString } from '../decimal/DecimalString';
import type { Job } from '../model/job';
import { calculateEstimate, type EstimateResult } from './calculateEstimate';

export function priceJob(job: Job): EstimateResult {
  return calculateEstimate(job, {});
}

export function calculateRunningTotal(job: Job): DecimalString {
  return calculateEstimate(job, {}).totals.total;
}
