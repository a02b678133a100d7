import { z } from 'zod';
import { decimalSchema } from './fields';
import { materialUnitSchema } from './material';

const measureSchema = z.object({
  quantity: decimalSchema,
  unit: z.enum([...materialUnitSchema.options, 'panel', 'hour', 'each']),
});

const packageCountSchema = z.object({
  unit: z.enum(['roll', 'spool']),
  /** Set only for a mesh that is stocked in several widths. */
  widthUm: z.int().positive().nullable(),
  count: z.int().nonnegative(),
});

/** A line as the customer sees it. It never holds the contractor's cost. */
export const estimateLineSchema = z.object({
  kind: z.enum(['material', 'labor', 'charge', 'minimum']),
  /** Unique within an estimate. A material or charge line uses the id of its source row. */
  id: z.string(),
  label: z.string(),
  ...measureSchema.shape,
  unitPrice: decimalSchema,
  amount: decimalSchema,
  isTaxable: z.boolean(),
  /** The quantity in the project's units, when they differ from `unit`. */
  convertedMeasure: measureSchema.optional(),
  wastePercent: decimalSchema.optional(),
  packageCounts: z.array(packageCountSchema).optional(),
});

export type EstimateLine = z.infer<typeof estimateLineSchema>;
export type Measure = z.infer<typeof measureSchema>;
export type PackageCount = z.infer<typeof packageCountSchema>;

/** A line before `calculateTotals` supplies its amount. */
export type LineInput = Omit<EstimateLine, 'amount'>;
