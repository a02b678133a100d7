import { z } from 'zod';

/** Reports `message` at the current field, or at `fieldName` below it, from inside a transform. */
export function rejectInput(context: z.RefinementCtx, message: string, fieldName?: string): never {
  context.addIssue({ code: 'custom', message, path: fieldName ? [fieldName] : [] });
  return z.NEVER;
}

/**
 * Returns a function that parses one field of `draft` inside the form's transform. It is for forms
 * whose rules depend on other fields; zod discards the output when any field was rejected.
 */
export function createFieldParser<Draft extends object>(
  draft: Draft,
  context: z.RefinementCtx,
): <Value>(fieldName: keyof Draft & string, schema: z.ZodType<Value>) => Value {
  return (fieldName, schema) => {
    const result = schema.safeParse(draft[fieldName]);
    if (result.success) return result.data;
    return rejectInput(context, result.error.issues[0]?.message ?? '', fieldName);
  };
}
