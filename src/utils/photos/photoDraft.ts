import { z } from 'zod';
import { shortTextInput } from '../input/textInput';
import type { Photo } from '../model/photo';

/** A photo in the panel editor. Until `isStored`, its paths are absolute and temporary. */
export type PhotoDraft = Omit<Photo, 'panelId' | 'sortOrder'> & { isStored: boolean };

export function createPhotoDraft({ panelId, sortOrder, ...photo }: Photo): PhotoDraft {
  return { ...photo, isStored: true };
}

export const photoDetailsSchema = z.object({
  caption: shortTextInput,
  isIncludedInQuote: z.boolean(),
});
