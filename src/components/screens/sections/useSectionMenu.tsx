import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { deleteSection } from '../../../state/actions/sections/deleteSection';
import { duplicateSection } from '../../../state/actions/sections/duplicateSection';
import { useAction } from '../../../state/hooks/useAction';
import { formatCount } from '../../../utils/format/formatCount';
import type { Section } from '../../../utils/model/section';
import { useDialogs } from '../../dialogs/useDialogs';
import { useStackNavigation } from '../../navigation/routes';
import { SectionDialog } from './SectionDialog';

/** Returns the function that opens the menu. */
export function useSectionMenu(
  section: Section,
  projectSections: Section[],
  panelCount: number,
): () => void {
  const { id: sectionId, projectId, name } = section;
  const navigation = useStackNavigation();
  const { showMenu, showDialog, confirmAction, reportFailure } = useDialogs();
  const runDuplicateSection = useAction(duplicateSection);
  const runDeleteSection = useAction(deleteSection);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message:
        panelCount === 0
          ? 'It has no panels.'
          : `Its ${formatCount(panelCount, 'panel')} and any photos will be lost.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await reportFailure(runDeleteSection(projectId, sectionId));
  }

  return () =>
    showMenu(name, [
      {
        label: 'Rename or position',
        icon: Pencil,
        onSelect: () =>
          showDialog((closeDialog) => (
            <SectionDialog
              projectId={projectId}
              projectSections={projectSections}
              section={section}
              onClose={closeDialog}
            />
          )),
      },
      panelCount > 1 && {
        label: 'Reorder panels',
        icon: ArrowUpDown,
        onSelect: () => navigation.navigate('Reorder', { projectId, sectionId }),
      },
      {
        label: 'Duplicate section',
        icon: Copy,
        onSelect: () => reportFailure(runDuplicateSection(projectId, sectionId)),
      },
      { label: 'Delete section', icon: Trash2, isDestructive: true, onSelect: confirmDeletion },
    ]);
}
