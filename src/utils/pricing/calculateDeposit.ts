import Big from 'big.js';
import { calculatePercentage } from '../decimal/arithmetic';
import type { DecimalString } from '../decimal/DecimalString';

/** Only the deposit is rounded, so the two amounts add up to `total`. */
export function calculateDeposit(
  total: DecimalString,
  depositPercent: DecimalString,
  currencyDigits: number,
): { deposit: DecimalString; balance: DecimalString } {
  const deposit = calculatePercentage(total, depositPercent).round(currencyDigits);
  return {
    deposit: deposit.toFixed(currencyDigits),
    balance: new Big(total).minus(deposit).toFixed(currencyDigits),
  };
}
