import Big from 'big.js';
import type { DecimalSeparator, DecimalString } from './DecimalString';

const UNIT_SYMBOL = /^(?:[A-Z]{0,2}\$|[€£¥₹₩₪₱₺])\s*|\s*[$€£¥₹₩₪₱₺%]$/;
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

function joinDigits(integerText = '', fractionText = ''): DecimalString {
  return new Big(`0${integerText.replace(/\D/g, '')}.${fractionText}0`).toFixed();
}

/**
 * Returns null when `text` is not a non-negative number. `decimalSeparator` decides only text
 * that is valid both as grouped digits and as a decimal, such as `1,250`.
 */
export function parseDecimal(
  text: string,
  decimalSeparator: DecimalSeparator,
): DecimalString | null {
  const numberText = text.trim().replace(UNIT_SYMBOL, '');
  if (!/\d/.test(numberText)) return null;

  const ungroupedMatch = UNGROUPED_NUMBER.exec(numberText);
  const groupedMatch = GROUPED_NUMBER.exec(numberText);
  if (ungroupedMatch && (!groupedMatch || numberText.includes(decimalSeparator))) {
    return joinDigits(ungroupedMatch[1], ungroupedMatch[2]);
  }
  if (!groupedMatch) return null;

  const [, integerText, groupSeparator, fractionSeparator, fractionText] = groupedMatch;
  return groupSeparator === fractionSeparator ? null : joinDigits(integerText, fractionText);
}
