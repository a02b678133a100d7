import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { deleteProject } from '../../../state/actions/projects/deleteProject';
import { duplicateProject } from '../../../state/actions/projects/duplicateProject';
import { updateProject } from '../../../state/actions/projects/updateProject';
import { useAction } from '../../../state/hooks/useAction';
import { formatCount } from '../../../utils/format/formatCount';
import { PROJECT_STATUS_LABELS } from '../../../utils/format/labels';
import type { Job } from '../../../utils/model/job';
import { useDialogs } from '../../dialogs/useDialogs';
import { useStackNavigation } from '../../navigation/routes';
import { listChoices } from '../../ui/choices';
import type { BulkEditor } from '../selection/useBulkEdit';

/** Returns the function that opens the menu. */
export function useProjectMenu(job: Job, { applyEdit }: BulkEditor): () => void {
  const { project, sections, panels } = job;
  const projectId = project.id;
  const navigation = useStackNavigation();
  const { showMenu, showMessage, confirmAction, reportFailure } = useDialogs();
  const runUpdateProject = useAction(updateProject);
  const runDuplicateProject = useAction(duplicateProject);
  const runDeleteProject = useAction(deleteProject);

  function showStatusMenu(): void {
    const items = listChoices(PROJECT_STATUS_LABELS).map(({ value: status, label }) => ({
      label,
      isSelected: status === project.status,
      onSelect: () => reportFailure(runUpdateProject(projectId, { status })),
    }));
    void showMenu('Project status', items);
  }

  async function openDuplicate(): Promise<void> {
    navigation.replace('ProjectDetail', { projectId: await runDuplicateProject(projectId) });
    await showMessage(
      'This is the copy',
      'It has the measurements and rates, ready for new damage. The original project is unchanged.',
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${project.customerName}?`,
      message: `Its ${formatCount(panels.length, 'panel')}, photos, estimate and saved quotes will be lost. This cannot be undone.`,
      confirmLabel: 'Delete project',
      isDestructive: true,
      requiredText: 'DELETE',
    });
    if (isConfirmed && (await reportFailure(runDeleteProject(projectId)))) navigation.popToTop();
  }

  function showProjectMenu(): void {
    void showMenu(project.customerName, [
      {
        label: 'Edit project',
        detail: 'Customer, site, units and notes',
        icon: Pencil,
        onSelect: () => navigation.navigate('EditProject', { projectId }),
      },
      {
        label: 'Set status',
        detail: PROJECT_STATUS_LABELS[project.status],
        icon: Flag,
        onSelect: showStatusMenu,
      },
      panels.length > 0 && {
        label: 'Rescreen all',
        icon: CheckCheck,
        onSelect: () => reportFailure(applyEdit(panels, { action: 'rescreen' })),
      },
      sections.length > 1 && {
        label: 'Reorder sections',
        icon: ArrowUpDown,
        onSelect: () => navigation.navigate('Reorder', { projectId }),
      },
      {
        label: 'Duplicate project',
        detail: 'Keeps the measurements for a repeat visit',
        icon: Copy,
        onSelect: () => reportFailure(openDuplicate()),
      },
      { label: 'Delete project', icon: Trash2, isDestructive: true, onSelect: confirmDeletion },
    ]);
  }

  return showProjectMenu;
}
