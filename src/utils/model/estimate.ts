import { z } from 'zod';
import { amountSchema, idSchema, percentSchema, quantitySchema } from './fields';
import { pricingSettingsSchema } from './pricingSettings';

export const discountTypeSchema = z.enum(['percent', 'fixed']);

/** A project's pricing inputs. `calculateEstimate` derives the lines and totals. */
export const estimateSchema = z
  .object({
    projectId: idSchema,
    hours: quantitySchema.nullable(),
    discountType: discountTypeSchema,
    discountValue: amountSchema,
    /** Waste percentages for this job by material id. A cut plan's waste can exceed 100. */
    wasteOverrides: z.record(idSchema, amountSchema),
    ...pricingSettingsSchema.shape,
  })
  .refine(
    ({ discountType, discountValue }) =>
      discountType === 'fixed' || percentSchema.safeParse(discountValue).success,
    { path: ['discountValue'], message: 'must be at most 100 when discountType is percent' },
  );

export type Estimate = z.infer<typeof estimateSchema>;
export type DiscountType = Estimate['discountType'];
