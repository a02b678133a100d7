import Big from 'big.js';
import { divideRounded, isZero } from '../decimal/arithmetic';
import type { DecimalString } from '../decimal/DecimalString';
import type { EstimateResult } from './calculateEstimate';

export type Margin = {
  /** The subtotal after the discount, without tax. */
  revenue: DecimalString;
  /** `revenue` less the material cost. It can be negative. */
  margin: DecimalString;
  /** Null when `revenue` is 0. */
  marginPercent: DecimalString | null;
};

export function calculateMargin({ totals, materialCost }: EstimateResult): Margin {
  const revenue = new Big(totals.subtotal).minus(totals.discountAmount);
  const margin = revenue.minus(materialCost);
  return {
    revenue: revenue.toFixed(),
    margin: margin.toFixed(),
    marginPercent: isZero(revenue) ? null : divideRounded(margin.times(100), revenue, 1).toFixed(),
  };
}
