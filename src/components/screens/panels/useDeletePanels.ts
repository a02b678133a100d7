import { deletePanels } from '../../../state/actions/panels/deletePanels';
import { useAction } from '../../../state/hooks/useAction';
import { formatCount } from '../../../utils/format/formatCount';
import { formatList } from '../../../utils/format/formatList';
import type { Panel } from '../../../utils/model/panel';
import { useDialogs } from '../../dialogs/useDialogs';

/** The returned function asks first, and resolves with whether the panels were deleted. */
export function useDeletePanels(
  projectId: string,
): (panels: Pick<Panel, 'id' | 'label'>[]) => Promise<boolean> {
  const runDeletePanels = useAction(deletePanels);
  const { confirmAction, reportFailure } = useDialogs();
  return async (panels) => {
    const isConfirmed = await confirmAction({
      title: `Delete ${formatCount(panels.length, 'panel')}?`,
      message: `The measurements and photos of ${formatList(panels.map(({ label }) => label))} will be lost.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const panelIds = panels.map(({ id }) => id);
    return isConfirmed && reportFailure(runDeletePanels(projectId, panelIds));
  };
}
