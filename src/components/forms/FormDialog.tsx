import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { Dialog } from '../dialogs/Dialog';
import { useDialogs } from '../dialogs/useDialogs';
import { Button } from '../ui/Button';
import { FillRow } from '../ui/FillRow';
import { Notice } from '../ui/Notice';
import { DISCARD_CONFIRMATION } from './discardConfirmation';
import { KeypadProvider } from './KeypadProvider';
import { LengthKeypad } from './LengthKeypad';
import type { DraftForm } from './useDraftForm';

type Props<Draft extends FieldValues, Output> = {
  title: string;
  form: DraftForm<Draft, Output>;
  onSave: (values: Output) => Promise<unknown> | void;
  /** Called after a successful save, and when the user cancels. */
  onClose: () => void;
  children: ReactNode;
};

export function FormDialog<Draft extends FieldValues, Output>(
  props: Props<Draft, Output>,
): ReactElement {
  const { title, form, onSave, onClose, children } = props;
  const { confirmAction } = useDialogs();
  const { isDirty } = form.methods.formState;

  async function dismissDialog(): Promise<void> {
    if (!isDirty || (await confirmAction(DISCARD_CONFIRMATION))) onClose();
  }

  async function saveAndClose(values: Output): Promise<void> {
    await onSave(values);
    onClose();
  }

  const footer = (
    <>
      {form.saveErrorMessage !== null && <Notice tone="error" message={form.saveErrorMessage} />}
      <FillRow minimumItemWidth={100}>
        <Button label="Cancel" variant="outlined" onPress={dismissDialog} />
        <Button label="Save" onPress={() => form.submitDraft(saveAndClose)} />
      </FillRow>
    </>
  );
  return (
    <FormProvider {...form.methods}>
      <KeypadProvider>
        <Dialog title={title} onDismiss={dismissDialog} keypad={<LengthKeypad />} footer={footer}>
          {children}
        </Dialog>
      </KeypadProvider>
    </FormProvider>
  );
}
