import { z } from 'zod';

/** The subdirectories of the private directory that hold the files that rows reference. */
export const STORED_FILE_DIRECTORIES = ['photos', 'quotes', 'logo'] as const;

export type StoredFileDirectory = (typeof STORED_FILE_DIRECTORIES)[number];

/** A path relative to the private directory, such as `photos/<id>.jpg`. */
export function createStoredPathSchema(directory: StoredFileDirectory): z.ZodString {
  return z.string().regex(new RegExp(`^${directory}/[A-Za-z0-9-]{1,80}\\.(jpg|png|pdf)$`));
}
