import { code as findCurrency } from 'currency-codes';
import { z } from 'zod';
import {
  MAX_AMOUNT,
  MAX_FRACTION_DIGITS,
  MAX_MARKUP_PERCENT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PERCENT,
  MAX_QUANTITY,
} from './limits';

export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
export const sortOrderSchema = z.int().nonnegative();
export const timestampSchema = z.iso.datetime();
export const calendarDateSchema = z.iso.date();

/** Optional text is stored as the empty string, never as null. */
export const shortTextSchema = z.string().max(MAX_NAME_LENGTH);
export const longTextSchema = z.string().max(MAX_NOTES_LENGTH);
export const nameSchema = shortTextSchema.min(1);

export const decimalSchema = z
  .string()
  .regex(new RegExp(`^\\d+(\\.\\d{1,${MAX_FRACTION_DIGITS}})?$`));

function createBoundedDecimalSchema(maximum: number): z.ZodString {
  return decimalSchema.refine((value) => Number(value) <= maximum, `must be at most ${maximum}`);
}

export const amountSchema = createBoundedDecimalSchema(MAX_AMOUNT);
export const quantitySchema = createBoundedDecimalSchema(MAX_QUANTITY);
export const percentSchema = createBoundedDecimalSchema(MAX_PERCENT);
export const markupPercentSchema = createBoundedDecimalSchema(MAX_MARKUP_PERCENT);

export const currencySchema = z
  .string()
  .refine((currency) => findCurrency(currency)?.code === currency, 'must be an ISO 4217 code');

export const unitSystemSchema = z.enum(['imperial', 'metric']);
export const areaUnitSchema = z.enum(['sqft', 'm2']);

export type UnitSystem = z.infer<typeof unitSystemSchema>;
export type AreaUnit = z.infer<typeof areaUnitSchema>;
export type LengthUnit = 'ft' | 'm';
