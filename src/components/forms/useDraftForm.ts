import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { getUserMessage, SAVE_FAILED_MESSAGE } from '../../utils/errors/UserFacingError';

export type DraftForm<Draft extends FieldValues, Output> = {
  methods: UseFormReturn<Draft, unknown, Output>;
  saveErrorMessage: string | null;
  /** True while a save or a discard navigates away from the form, which is still dirty. */
  canLeave: () => boolean;
  /** Runs `leaveForm` without the unsaved-changes question. */
  discardDraft: (leaveForm: () => void) => void;
  /** Validates and then runs `saveValues`. A failure keeps the draft, and a double tap saves once. */
  submitDraft: (saveValues: (values: Output) => Promise<void> | void) => Promise<void>;
};

/** A form that holds text as typed. `schema` converts it to stored values on submit. */
export function useDraftForm<Draft extends FieldValues, Output>(
  schema: z.ZodType<Output, Draft>,
  initialDraft: NoInfer<Draft>,
): DraftForm<Draft, Output> {
  const methods = useForm<Draft, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialDraft as DefaultValues<Draft>,
    mode: 'onTouched',
  });
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);
  const isSavingRef = useRef(false);
  const isDiscardedRef = useRef(false);

  return {
    methods,
    saveErrorMessage,
    canLeave: () => isSavingRef.current || isDiscardedRef.current,
    discardDraft: (leaveForm) => {
      isDiscardedRef.current = true;
      leaveForm();
    },
    submitDraft: async (saveValues) => {
      if (isSavingRef.current) return;
      isSavingRef.current = true;
      setSaveErrorMessage(null);
      try {
        await methods.handleSubmit((values) => saveValues(values))();
      } catch (error) {
        setSaveErrorMessage(getUserMessage(error, SAVE_FAILED_MESSAGE));
      } finally {
        isSavingRef.current = false;
      }
    },
  };
}
