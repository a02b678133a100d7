import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../model/limits';

function createTextInput(maxLength: number): z.ZodString {
  return (
    z
      .string()
      // The phone's SQLite driver truncates text at a NUL, which pasted text can contain.
      .overwrite((text) => text.replaceAll('\0', '').trim())
      .max(maxLength, `Use up to ${maxLength.toLocaleString('en-US')} characters.`)
  );
}

export const shortTextInput = createTextInput(MAX_NAME_LENGTH);
export const longTextInput = createTextInput(MAX_NOTES_LENGTH);

export const emailInput = shortTextInput.regex(
  /^$|^[^\s@]+@[^\s@]+\.[^\s@]+$/,
  'Enter an e-mail address like name@example.com.',
);

export function createRequiredTextInput(requiredMessage: string): z.ZodString {
  return shortTextInput.min(1, requiredMessage);
}
