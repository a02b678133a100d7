import Big, { type BigSource, type RoundingMode } from 'big.js';

// A separate constructor, so that its precision settings do not affect other calculations.
const Quotient = Big();

/** Rounds the exact quotient once, with no intermediate rounding. */
export function divideRounded(
  dividend: BigSource,
  divisor: BigSource,
  fractionDigits: number,
  roundingMode: RoundingMode = Big.roundHalfUp,
): Big {
  Quotient.DP = fractionDigits;
  Quotient.RM = roundingMode;
  return new Big(new Quotient(dividend).div(divisor));
}

export function sumDecimals(values: readonly BigSource[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), new Big(0));
}

export function calculatePercentage(value: BigSource, percent: BigSource): Big {
  return new Big(value).times(percent).times('0.01');
}

export function addPercentage(value: BigSource, percent: BigSource): Big {
  return calculatePercentage(value, percent).plus(value);
}

export function isZero(value: BigSource): boolean {
  return new Big(value).eq(0);
}
