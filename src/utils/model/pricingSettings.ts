import { z } from 'zod';
import {
  amountSchema,
  areaUnitSchema,
  longTextSchema,
  markupPercentSchema,
  percentSchema,
  shortTextSchema,
} from './fields';
import { panelTypeSchema } from './panel';

/** The business holds the defaults, and each new project's estimate copies them. */
export const pricingSettingsSchema = z.object({
  laborMode: z.enum(['perPanel', 'perArea', 'hourly']),
  panelRate: amountSchema.nullable(),
  /** A panel type without an entry uses `panelRate`. */
  panelTypeRates: z.partialRecord(panelTypeSchema, amountSchema),
  areaRate: amountSchema.nullable(),
  areaRateUnit: areaUnitSchema,
  hourlyRate: amountSchema.nullable(),
  markupPercent: markupPercentSchema,
  areMaterialsIncluded: z.boolean(),
  jobMinimum: amountSchema,
  taxPercent: percentSchema,
  /** The empty string prints as "Tax". */
  taxLabel: shortTextSchema,
  isLaborTaxable: z.boolean(),
  depositPercent: percentSchema,
  quoteLayout: z.enum(['itemized', 'summary']),
  warrantyText: longTextSchema,
});

export type PricingSettings = z.infer<typeof pricingSettingsSchema>;
export type LaborMode = PricingSettings['laborMode'];
