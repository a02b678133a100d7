import { z } from 'zod';
import {
  calendarDateSchema,
  currencySchema,
  decimalSchema,
  idSchema,
  timestampSchema,
} from './fields';
import { quoteSnapshotSchema } from './quoteSnapshot';
import { createStoredPathSchema } from './storedFile';

export const quoteVersionSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    quoteNo: z.string().regex(/^(SAMPLE|Q-\d{4,12})$/),
    version: z.int().positive(),
    createdAt: timestampSchema,
    validUntil: calendarDateSchema,
    status: z.enum(['draft', 'sent', 'accepted', 'declined']),
    /** An index into `snapshot.options`; null unless `status` is accepted. */
    acceptedOptionIndex: z.int().nonnegative().nullable(),
    currency: currencySchema,
    /** The total of the accepted option, otherwise of the first option. */
    total: decimalSchema,
    pdfPath: createStoredPathSchema('quotes'),
    snapshot: quoteSnapshotSchema,
  })
  .refine((quote) => (quote.acceptedOptionIndex ?? 0) < quote.snapshot.options.length, {
    path: ['acceptedOptionIndex'],
    message: 'must be an index into snapshot.options',
  });

export type QuoteVersion = z.infer<typeof quoteVersionSchema>;
export type QuoteStatus = QuoteVersion['status'];
