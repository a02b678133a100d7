import { z } from 'zod';
import { businessSchema } from './business';
import { discountTypeSchema } from './estimate';
import { estimateLineSchema } from './estimateLine';
import { calendarDateSchema, currencySchema, decimalSchema, longTextSchema } from './fields';
import { pricingSettingsSchema } from './pricingSettings';
import { projectSchema } from './project';

const quotedOptionSchema = z.object({
  name: z.string(),
  lines: z.array(estimateLineSchema),
  totals: z.object({
    subtotal: decimalSchema,
    discountAmount: decimalSchema,
    taxableAmount: decimalSchema,
    taxAmount: decimalSchema,
    total: decimalSchema,
  }),
});

/** What a quote version stated when it was saved. Parsing strips every field not listed here. */
export const quoteSnapshotSchema = z.object({
  business: businessSchema.pick({
    name: true,
    licenseNumber: true,
    taxNumber: true,
    phone: true,
    email: true,
    address: true,
  }),
  project: projectSchema.pick({
    customerName: true,
    siteAddress: true,
    phone: true,
    email: true,
    enclosureType: true,
    units: true,
  }),
  pricing: pricingSettingsSchema
    .pick({
      taxPercent: true,
      taxLabel: true,
      depositPercent: true,
      quoteLayout: true,
      warrantyText: true,
    })
    .extend({ discountType: discountTypeSchema, discountValue: decimalSchema }),
  currency: currencySchema,
  issuedOn: calendarDateSchema,
  validUntil: calendarDateSchema,
  termsText: longTextSchema,
  /** A quote without alternatives has one option. */
  options: z.tuple([quotedOptionSchema], quotedOptionSchema),
});

export type QuoteSnapshot = z.infer<typeof quoteSnapshotSchema>;
export type QuotedOption = z.infer<typeof quotedOptionSchema>;
