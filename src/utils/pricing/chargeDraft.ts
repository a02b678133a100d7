import { z } from 'zod';
import { formatDecimalInput } from '../format/formatDecimal';
import { createRequiredDecimalInput, QUANTITY_RANGE, RATE_RANGE } from '../input/decimalInput';
import { createRequiredTextInput } from '../input/textInput';
import type { JobCharge } from '../model/charge';
import type { Locale } from '../model/locale';

export type ChargeDetails = Pick<JobCharge, 'label' | 'quantity' | 'unitPrice' | 'isTaxable'>;

/** The same shape holds the typed text and the parsed values. */
export type ChargeDraft = ChargeDetails & { isSavedForReuse: boolean };

export function createChargeDraft(charge: ChargeDetails | undefined, locale: Locale): ChargeDraft {
  return {
    label: charge?.label ?? '',
    quantity: formatDecimalInput(charge?.quantity ?? '1', locale),
    unitPrice: formatDecimalInput(charge?.unitPrice ?? null, locale),
    isTaxable: charge?.isTaxable ?? true,
    isSavedForReuse: false,
  };
}

export function createChargeDraftSchema(locale: Locale): z.ZodType<ChargeDraft, ChargeDraft> {
  const quantityMessage = 'Enter a quantity above 0.';
  return z.object({
    label: createRequiredTextInput('Say what the charge is for.'),
    quantity: createRequiredDecimalInput(QUANTITY_RANGE, locale, quantityMessage).refine(
      (quantity) => Number(quantity) > 0,
      quantityMessage,
    ),
    unitPrice: createRequiredDecimalInput(RATE_RANGE, locale, 'Enter a price.'),
    isTaxable: z.boolean(),
    isSavedForReuse: z.boolean(),
  });
}
