import type { z } from 'zod';
import { shortTextInput } from '../input/textInput';
import type { Job } from '../model/job';
import { quoteOptionSchema, type QuoteOption } from '../model/quoteOption';
import { listOfferedOptions, type OptionDetails } from './quoteOptions';

/** `editedOption` is undefined for a new option. */
export function createOptionDraftSchema(
  job: Job,
  editedOption: QuoteOption | undefined,
): z.ZodType<OptionDetails, OptionDetails> {
  const otherOptions = listOfferedOptions(job).filter((option) => option !== editedOption);
  return quoteOptionSchema
    .pick({ meshMaterialId: true, scope: true })
    .extend({ name: shortTextInput })
    .refine(
      ({ meshMaterialId, scope }) =>
        !otherOptions.some(
          (option) => option.meshMaterialId === meshMaterialId && option.scope === scope,
        ),
      {
        path: ['meshMaterialId'],
        message: 'The quote already offers this. Choose another mesh or other panels.',
      },
    );
}
