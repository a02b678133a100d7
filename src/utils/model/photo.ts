import { z } from 'zod';
import { idSchema, shortTextSchema, sortOrderSchema, timestampSchema } from './fields';
import { createStoredPathSchema } from './storedFile';

export const photoSchema = z.object({
  id: idSchema,
  panelId: idSchema,
  sortOrder: sortOrderSchema,
  filePath: createStoredPathSchema('photos'),
  thumbnailPath: createStoredPathSchema('photos'),
  takenAt: timestampSchema,
  isIncludedInQuote: z.boolean(),
  caption: shortTextSchema,
});

export type Photo = z.infer<typeof photoSchema>;
