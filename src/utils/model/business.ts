import { z } from 'zod';
import {
  currencySchema,
  longTextSchema,
  shortTextSchema,
  timestampSchema,
  unitSystemSchema,
} from './fields';
import { MAX_CUT_ALLOWANCE_UM } from './limits';
import { pricingSettingsSchema } from './pricingSettings';
import { createStoredPathSchema } from './storedFile';

export const BUSINESS_ID = 'business';

export const businessSchema = z.object({
  id: z.literal(BUSINESS_ID),
  name: shortTextSchema,
  licenseNumber: shortTextSchema,
  taxNumber: shortTextSchema,
  phone: shortTextSchema,
  email: shortTextSchema,
  address: shortTextSchema,
  logoPath: createStoredPathSchema('logo').nullable(),
  currency: currencySchema,
  defaultUnits: unitSystemSchema,
  /** Added to each side of a mesh piece. */
  cutAllowanceUm: z.int().min(0).max(MAX_CUT_ALLOWANCE_UM),
  termsText: longTextSchema,
  signatureNotice: longTextSchema,
  nextQuoteNo: z.int().positive(),
  /** Null until the user first changes a setting. */
  editedAt: timestampSchema.nullable(),
  ...pricingSettingsSchema.shape,
});

export type Business = z.infer<typeof businessSchema>;
