import type { z } from 'zod';
import { listRescreenPanels } from '../cutPlan/panelPieces';
import { shortTextInput } from '../input/textInput';
import type { Job } from '../model/job';
import { quoteOptionSchema, type QuoteOption } from '../model/quoteOption';
import { applyOption, listOfferedOptions, type OptionDetails } from './quoteOptions';

/** `editedOption` is undefined for a new option. */
export function createOptionDraftSchema(
  job: Job,
  editedOption: QuoteOption | undefined,
): z.ZodType<OptionDetails, OptionDetails> {
  function getWorkKey(option: OptionDetails): string {
    return listRescreenPanels(applyOption(job, option))
      .map(({ id, meshMaterialId }) => [id, meshMaterialId])
      .join();
  }

  const otherWorkKeys = listOfferedOptions(job)
    .filter((option) => option !== editedOption)
    .map(getWorkKey);
  return quoteOptionSchema
    .pick({ meshMaterialId: true, scope: true })
    .extend({ name: shortTextInput })
    .refine((option) => !otherWorkKeys.includes(getWorkKey(option)), {
      path: ['meshMaterialId'],
      message: 'The quote already offers this. Choose another mesh or other panels.',
    });
}
