import Big from 'big.js';
import type { DecimalString } from '../decimal/DecimalString';
import { getCurrencyDigits } from '../decimal/getCurrencyDigits';
import type { JobCharge } from '../model/charge';
import type { EstimateLine, LineInput } from '../model/estimateLine';
import type { Job } from '../model/job';
import { isMarkedForWork } from '../panels/panelState';
import { buildLaborLines } from './buildLaborLines';
import { buildMaterialLines } from './buildMaterialLines';
import {
  calculateLineAmount,
  calculateTotals,
  sumLineAmounts,
  type Totals,
} from './calculateTotals';
import type { PlannedRollCounts } from './countPackages';
import { raiseUnitPrice } from './raiseUnitPrice';

export type EstimateResult = {
  lines: EstimateLine[];
  totals: Totals;
  /** What the materials cost the contractor. It must never reach a customer document. */
  materialCost: DecimalString;
};

function buildSellingLines({ estimate }: Job, costLines: LineInput[]): LineInput[] {
  if (estimate.areMaterialsIncluded) return [];
  return costLines.map((line) => ({
    ...line,
    unitPrice: raiseUnitPrice(line.unitPrice, estimate.markupPercent),
  }));
}

function buildChargeLine({ id, label, quantity, unitPrice, isTaxable }: JobCharge): LineInput {
  return { kind: 'charge', id, label, quantity, unit: 'each', unitPrice, isTaxable };
}

function buildMinimumLines(job: Job, workLines: LineInput[], currencyDigits: number): LineInput[] {
  const isEmptyJob = workLines.length === 0 && !job.panels.some(isMarkedForWork);
  const shortfall = new Big(job.estimate.jobMinimum)
    .round(currencyDigits)
    .minus(sumLineAmounts(workLines, currencyDigits));
  if (isEmptyJob || shortfall.lte(0)) return [];
  return [
    {
      kind: 'minimum',
      id: 'minimum:0',
      label: 'Job minimum adjustment',
      quantity: '1',
      unit: 'each',
      unitPrice: shortfall.toFixed(),
      isTaxable: job.estimate.isLaborTaxable,
    },
  ];
}

/** The only calculation of a job's total. */
export function calculateEstimate(job: Job, plannedRollCounts: PlannedRollCounts): EstimateResult {
  const { discountType, discountValue, taxPercent } = job.estimate;
  const currencyDigits = getCurrencyDigits(job.business.currency);
  const costLines = buildMaterialLines(job, plannedRollCounts);
  const workLines = [
    ...buildSellingLines(job, costLines),
    ...buildLaborLines(job),
    ...job.charges.map(buildChargeLine),
  ];
  const lines = [...workLines, ...buildMinimumLines(job, workLines, currencyDigits)];
  const discount = { type: discountType, value: discountValue };
  return {
    lines: lines.map((line) => ({
      ...line,
      amount: calculateLineAmount(line, currencyDigits).toFixed(currencyDigits),
    })),
    totals: calculateTotals({ lines, discount, taxPercent, currencyDigits }),
    materialCost: sumLineAmounts(costLines, currencyDigits).toFixed(currencyDigits),
  };
}
