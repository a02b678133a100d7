import Big from 'big.js';
import { z } from 'zod';
import type { DecimalString } from '../decimal/DecimalString';
import { getCurrencyDigits } from '../decimal/getCurrencyDigits';
import { parseDecimal } from '../decimal/parseDecimal';
import { formatDecimal, formatDecimalInput } from '../format/formatDecimal';
import {
  MAX_AMOUNT,
  MAX_FRACTION_DIGITS,
  MAX_MARKUP_PERCENT,
  MAX_PERCENT,
  MAX_QUANTITY,
  QUANTITY_FRACTION_DIGITS,
} from '../model/limits';
import type { Locale } from '../model/locale';
import { rejectInput } from './rejectInput';

export type DecimalRange = { maximum: number; fractionDigits: number };

export const RATE_RANGE = { maximum: MAX_AMOUNT, fractionDigits: MAX_FRACTION_DIGITS };
export const PERCENT_RANGE = { maximum: MAX_PERCENT, fractionDigits: MAX_FRACTION_DIGITS };
export const MARKUP_RANGE = { maximum: MAX_MARKUP_PERCENT, fractionDigits: MAX_FRACTION_DIGITS };
export const QUANTITY_RANGE = { maximum: MAX_QUANTITY, fractionDigits: QUANTITY_FRACTION_DIGITS };

export function getAmountRange(currency: string): DecimalRange {
  return { maximum: MAX_AMOUNT, fractionDigits: getCurrencyDigits(currency) };
}

/** An empty field gives null. A value outside `range` is refused, never rounded or clamped. */
export function createOptionalDecimalInput(
  { maximum, fractionDigits }: DecimalRange,
  locale: Locale,
): z.ZodType<DecimalString | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parseDecimal(text, locale.decimalSeparator);
    if (value === null) {
      const example = formatDecimalInput(fractionDigits === 0 ? '12' : '12.5', locale);
      return rejectInput(context, `Enter a number of 0 or more, like ${example}.`);
    }
    if (new Big(value).gt(maximum)) {
      return rejectInput(
        context,
        `Enter a number up to ${formatDecimal(String(maximum), locale)}.`,
      );
    }
    if (!new Big(value).round(fractionDigits).eq(value)) {
      const message =
        fractionDigits === 0 ? 'Enter a whole number.' : `Use up to ${fractionDigits} decimals.`;
      return rejectInput(context, message);
    }
    return value;
  });
}

/** An empty field gives `'0'`. */
export function createDecimalInput(
  range: DecimalRange,
  locale: Locale,
): z.ZodType<DecimalString, string> {
  return createOptionalDecimalInput(range, locale).transform((value) => value ?? '0');
}

export function createRequiredDecimalInput(
  range: DecimalRange,
  locale: Locale,
  requiredMessage: string,
): z.ZodType<DecimalString, string> {
  return createOptionalDecimalInput(range, locale).transform(
    (value, context) => value ?? rejectInput(context, requiredMessage),
  );
}

export function createCountInput(
  minimum: number,
  maximum: number,
  locale: Locale,
): z.ZodType<number, string> {
  return createDecimalInput({ maximum, fractionDigits: 0 }, locale)
    .transform(Number)
    .refine((count) => count >= minimum, `Enter at least ${minimum}.`);
}
