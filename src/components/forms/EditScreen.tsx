import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '../ui/Button';
import { FormScreen } from './FormScreen';
import { useDraftForm } from './useDraftForm';

type Props<Draft, Output> = {
  schema: z.ZodType<Output, Draft>;
  initialDraft: NoInfer<Draft>;
  banner?: ReactNode;
  saveLabel?: string;
  /** Resolves with false to stay on the screen without saving. */
  confirmSave?: (values: NoInfer<Output>) => Promise<boolean>;
  onSave: (values: NoInfer<Output>) => Promise<unknown>;
  children: ReactNode;
};

/** A form screen with one button, which saves and goes back. */
export function EditScreen<Draft extends FieldValues, Output>(
  props: Props<Draft, Output>,
): ReactElement {
  const { schema, initialDraft, saveLabel = 'Save', confirmSave, onSave, children } = props;
  const navigation = useNavigation();
  const form = useDraftForm(schema, initialDraft);

  async function saveAndGoBack(values: Output): Promise<void> {
    if (confirmSave && !(await confirmSave(values))) return;
    await onSave(values);
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      banner={props.banner}
      footer={<Button label={saveLabel} onPress={() => form.submitDraft(saveAndGoBack)} />}
    >
      {children}
    </FormScreen>
  );
}
