import Plus from 'lucide-react-native/icons/plus';
import { formatCount } from '../../../utils/format/formatCount';
import {
  DAMAGE_LABELS,
  PANEL_ACTION_LABELS,
  PANEL_TYPE_LABELS,
} from '../../../utils/format/labels';
import { listSelectableMaterials } from '../../../utils/materials/selectMaterials';
import type { Job } from '../../../utils/model/job';
import type { MaterialKind } from '../../../utils/model/material';
import type { Panel } from '../../../utils/model/panel';
import type { Dimension, PanelChanges } from '../../../utils/panels/bulkEdit';
import type { MenuItem } from '../../dialogs/MenuDialog';
import { useDialogs } from '../../dialogs/useDialogs';
import { listChoices, listRowChoices, type Choice } from '../../ui/choices';
import { useMaterialDialog } from '../materials/MaterialDialog';
import { useDeletePanels } from '../panels/useDeletePanels';
import { DimensionDialog } from './DimensionDialog';
import type { BulkEditor } from './useBulkEdit';

/** What select mode can do to `panels`. */
export function useSelectionActions(job: Job, panels: Panel[], bulkEditor: BulkEditor): MenuItem[] {
  const { project, business, sections } = job;
  const { showMenu, showDialog, reportFailure } = useDialogs();
  const openMaterialDialog = useMaterialDialog(project.units, business.currency);
  const confirmAndDelete = useDeletePanels(project.id);
  const countText = formatCount(panels.length, 'panel');

  function setField(field: keyof PanelChanges, value: string): void {
    void reportFailure(bulkEditor.applyEdit(panels, { [field]: value }));
  }

  function showFieldMenu(
    noun: string,
    field: keyof PanelChanges,
    choices: Choice<string>[],
    lastItem?: MenuItem,
  ): void {
    const items = choices.map(({ value, label }) => ({
      label,
      onSelect: () => setField(field, value),
    }));
    void showMenu(`Set the ${noun} of ${countText}`, [...items, lastItem ?? false]);
  }

  function showMaterialMenu(kind: MaterialKind): void {
    const field = `${kind}MaterialId` as const;
    showFieldMenu(kind, field, listRowChoices(listSelectableMaterials(job, kind)), {
      label: `Add a new ${kind}`,
      icon: Plus,
      onSelect: async () => {
        const createdId = await openMaterialDialog({ kind, name: '' });
        if (createdId) setField(field, createdId);
      },
    });
  }

  function showDimensionDialog(dimension: Dimension): void {
    void showDialog((closeDialog) => (
      <DimensionDialog
        title={`Set the ${dimension} of ${countText}`}
        dimension={dimension}
        unitSystem={project.units}
        onSave={(lengthUm) => bulkEditor.applyEdit(panels, { dimension, lengthUm })}
        onClose={closeDialog}
      />
    ));
  }

  function showSectionMenu(): void {
    const items = sections.map((section) => ({
      label: section.name,
      onSelect: () => reportFailure(bulkEditor.applyMove(panels, section)),
    }));
    void showMenu(`Move ${countText} to`, items);
  }

  async function deleteSelection(): Promise<void> {
    if (await confirmAndDelete(panels)) bulkEditor.clearUndo();
  }

  const moreItems: MenuItem[] = [
    {
      label: 'Set panel type',
      onSelect: () => showFieldMenu('type', 'panelType', listChoices(PANEL_TYPE_LABELS)),
    },
    { label: 'Confirm estimated sizes', onSelect: () => setField('dimensionSource', 'measured') },
    { label: 'Move to section', onSelect: showSectionMenu },
  ];
  return [
    {
      label: 'Damage',
      onSelect: () => showFieldMenu('damage', 'damage', listChoices(DAMAGE_LABELS)),
    },
    {
      label: 'Action',
      onSelect: () => showFieldMenu('action', 'action', listChoices(PANEL_ACTION_LABELS)),
    },
    { label: 'Mesh', onSelect: () => showMaterialMenu('mesh') },
    { label: 'Spline', onSelect: () => showMaterialMenu('spline') },
    { label: 'Width', onSelect: () => showDimensionDialog('width') },
    { label: 'Height', onSelect: () => showDimensionDialog('height') },
    { label: 'Delete', onSelect: deleteSelection },
    { label: 'More', onSelect: () => showMenu(countText, moreItems) },
  ];
}
