import { addPercentage } from '../decimal/arithmetic';
import type { DecimalString } from '../decimal/DecimalString';
import { MAX_FRACTION_DIGITS } from '../model/limits';

/** Rounds to the decimals that a quote prints, so that the line checks on a calculator. */
export function raiseUnitPrice(unitPrice: DecimalString, percent: DecimalString): DecimalString {
  return addPercentage(unitPrice, percent).round(MAX_FRACTION_DIGITS).toFixed();
}
