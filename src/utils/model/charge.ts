import { z } from 'zod';
import { amountSchema, idSchema, nameSchema, quantitySchema, sortOrderSchema } from './fields';

export const savedChargeSchema = z.object({
  id: idSchema,
  label: nameSchema,
  unitPrice: amountSchema,
  isTaxable: z.boolean(),
});

export const jobChargeSchema = savedChargeSchema.extend({
  projectId: idSchema,
  sortOrder: sortOrderSchema,
  quantity: quantitySchema,
});

export type SavedCharge = z.infer<typeof savedChargeSchema>;
export type JobCharge = z.infer<typeof jobChargeSchema>;
