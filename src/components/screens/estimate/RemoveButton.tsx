import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useDialogs } from '../../dialogs/useDialogs';
import { Button } from '../../ui/Button';

type Props = { label: string; name: string; onRemove: () => Promise<void> };

/** Asks before it takes `name` off the estimate. */
export function RemoveButton({ label, name, onRemove }: Props): ReactElement {
  const { confirmAction, reportFailure } = useDialogs();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${name}?`,
      message: 'It leaves this estimate. Saved quotes do not change.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await reportFailure(onRemove());
  }

  return (
    <Button label={label} icon={Trash2} variant="outlined" isCompact onPress={confirmRemoval} />
  );
}
