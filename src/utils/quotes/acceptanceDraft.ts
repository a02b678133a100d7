import { z } from 'zod';
import { rejectInput } from '../input/rejectInput';
import { createRequiredTextInput } from '../input/textInput';
import { acceptanceSchema, type Acceptance } from '../model/acceptance';
import type { QuoteSnapshot } from '../model/quoteSnapshot';
import { hasSignature } from './signature';

export type AcceptanceDetails = Pick<Acceptance, 'optionIndex' | 'signerName' | 'signatureStrokes'>;
export type AcceptanceDraft = Omit<AcceptanceDetails, 'optionIndex'> & {
  optionIndex: number | null;
};

/** With several options none is preselected, because the choice is the customer's. */
export function createAcceptanceDraft({ options }: QuoteSnapshot): AcceptanceDraft {
  return { optionIndex: options.length === 1 ? 0 : null, signerName: '', signatureStrokes: [] };
}

export const acceptanceDraftSchema: z.ZodType<AcceptanceDetails, AcceptanceDraft> = z.object({
  optionIndex: z
    .int()
    .nullable()
    .transform((index, context) => index ?? rejectInput(context, 'Choose an option.')),
  signerName: createRequiredTextInput('Type your name.'),
  signatureStrokes: acceptanceSchema.shape.signatureStrokes.refine(
    hasSignature,
    'Sign in the box with your finger.',
  ),
});
