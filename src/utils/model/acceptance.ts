import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from './fields';
import { MAX_QUOTE_OPTION_COUNT } from './limits';
import { createStoredPathSchema } from './storedFile';

/** A customer's signature on one option of a quote version, with its own frozen PDF. */
export const acceptanceSchema = z.object({
  id: idSchema,
  quoteVersionId: idSchema,
  optionIndex: z.int().nonnegative().lt(MAX_QUOTE_OPTION_COUNT),
  signerName: nameSchema,
  signedAt: timestampSchema,
  pdfPath: createStoredPathSchema('quotes'),
  /** Each stroke is a list of [x, y] points on the signature pad. */
  signatureStrokes: z.array(z.array(z.tuple([z.number(), z.number()]))),
});

export type Acceptance = z.infer<typeof acceptanceSchema>;
