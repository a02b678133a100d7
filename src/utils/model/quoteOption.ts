import { z } from 'zod';
import { idSchema, shortTextSchema, sortOrderSchema } from './fields';

export const quoteOptionSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  sortOrder: sortOrderSchema,
  /** The empty string stands for the name generated from the mesh and scope. */
  name: shortTextSchema,
  /** Null keeps each panel's own mesh. */
  meshMaterialId: idSchema.nullable(),
  scope: z.enum(['markedPanels', 'allPanels']),
});

export type QuoteOption = z.infer<typeof quoteOptionSchema>;
