import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider, useFormState } from 'react-hook-form';
import { useDialogs } from '../dialogs/useDialogs';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { DISCARD_CONFIRMATION } from './discardConfirmation';
import { KeypadProvider } from './KeypadProvider';
import { LengthKeypad } from './LengthKeypad';
import type { DraftForm } from './useDraftForm';

type Props<Draft extends FieldValues, Output> = {
  form: DraftForm<Draft, Output>;
  banner?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

function UnsavedChangesGuard({ canLeave }: { canLeave: () => boolean }): null {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const { isDirty } = useFormState();
  usePreventRemove(isDirty, async ({ data }) => {
    if (canLeave() || (await confirmAction(DISCARD_CONFIRMATION))) navigation.dispatch(data.action);
  });
  return null;
}

/** A screen with a form, the length keypad, the save error and the unsaved-changes question. */
export function FormScreen<Draft extends FieldValues, Output>(
  props: Props<Draft, Output>,
): ReactElement {
  const { methods, saveErrorMessage, canLeave } = props.form;
  const footer = (
    <>
      {saveErrorMessage !== null && <Notice tone="error" message={saveErrorMessage} />}
      {props.footer}
    </>
  );
  return (
    <FormProvider {...methods}>
      <UnsavedChangesGuard canLeave={canLeave} />
      <KeypadProvider>
        <Screen banner={props.banner} keypad={<LengthKeypad />} footer={footer}>
          {props.children}
        </Screen>
      </KeypadProvider>
    </FormProvider>
  );
}
