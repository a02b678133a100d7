import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { useDeletePanels } from './useDeletePanels';

type Props = { projectId: string; panelId: string; label: string; onDeleted: () => void };

export function DeletePanelButton({ projectId, panelId, label, onDeleted }: Props): ReactElement {
  const confirmAndDelete = useDeletePanels(projectId);

  async function deletePanel(): Promise<void> {
    if (await confirmAndDelete([{ id: panelId, label }])) onDeleted();
  }

  return <IconButton icon={Trash2} label="Delete panel" onPress={deletePanel} />;
}
