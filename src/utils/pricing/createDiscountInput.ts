import Big from 'big.js';
import type { z } from 'zod';
import type { DecimalString } from '../decimal/DecimalString';
import { formatMoney } from '../format/formatMoney';
import { createDecimalInput, getAmountRange, PERCENT_RANGE } from '../input/decimalInput';
import { rejectInput } from '../input/rejectInput';
import type { DiscountType } from '../model/estimate';
import type { Locale } from '../model/locale';

export function createDiscountInput(
  discountType: DiscountType,
  subtotal: DecimalString,
  currency: string,
  locale: Locale,
): z.ZodType<DecimalString, string> {
  if (discountType === 'percent') return createDecimalInput(PERCENT_RANGE, locale);
  return createDecimalInput(getAmountRange(currency), locale).transform((value, context) =>
    new Big(value).lte(subtotal)
      ? value
      : rejectInput(
          context,
          `Enter a discount up to the subtotal, ${formatMoney(subtotal, currency, locale)}.`,
        ),
  );
}
