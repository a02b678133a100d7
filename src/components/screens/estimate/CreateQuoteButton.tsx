import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { listMissingPrices } from '../../../state/actions/estimates/listMissingPrices';
import { useAction } from '../../../state/hooks/useAction';
import { useDialogs } from '../../dialogs/useDialogs';
import { useTask } from '../../dialogs/useTask';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import type { EstimateEditor } from './useEstimateEditor';

export function CreateQuoteButton({
  projectId,
  editor,
}: {
  projectId: string;
  editor: EstimateEditor;
}): ReactElement {
  const navigation = useStackNavigation();
  const { confirmAction } = useDialogs();
  const { runTask } = useTask();
  const runListMissingPrices = useAction(listMissingPrices);

  async function confirmMissingPrices(): Promise<boolean> {
    const messages = await runListMissingPrices(projectId);
    if (messages.length === 0) return true;
    return confirmAction({
      title: 'This quote may be too low',
      message: messages.join('\n'),
      confirmLabel: 'Create anyway',
      cancelLabel: 'Go back',
    });
  }

  async function openPreview(): Promise<void> {
    if (!(await editor.waitForInputs()) || !(await confirmMissingPrices())) return;
    Keyboard.dismiss();
    navigation.navigate('QuotePreview', { projectId });
  }

  return <Button label="Create quote" onPress={() => runTask(openPreview)} />;
}
