import type { Panel } from '../../../utils/model/panel';
import {
  getBulkChanges,
  getInverseChanges,
  type BulkEdit,
  type PanelChanges,
} from '../../../utils/panels/bulkEdit';
import { listRowsById, upsertRows } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from '../projects/runProjectTransaction';

/** The overwritten values of each changed panel, by panel id. */
export type UndoRecord = Map<string, PanelChanges>;

function changePanels(
  dependencies: Dependencies,
  projectId: string,
  panelIds: string[],
  getChanges: (panel: Panel) => PanelChanges | null,
): Promise<UndoRecord> {
  return runProjectTransaction(dependencies, projectId, async (executor) => {
    const undoRecord: UndoRecord = new Map();
    const changedPanels: Panel[] = [];
    for (const panel of await listRowsById(executor, tables.panels, panelIds)) {
      const changes = getChanges(panel);
      if (!changes) continue;
      undoRecord.set(panel.id, getInverseChanges(panel, changes));
      changedPanels.push({ ...panel, ...changes });
    }
    await upsertRows(executor, tables.panels, changedPanels);
    return undoRecord;
  });
}

export function editPanels(
  dependencies: Dependencies,
  projectId: string,
  panelIds: string[],
  edit: BulkEdit,
): Promise<UndoRecord> {
  return changePanels(dependencies, projectId, panelIds, (panel) => getBulkChanges(panel, edit));
}

export async function undoPanelEdit(
  dependencies: Dependencies,
  projectId: string,
  undoRecord: UndoRecord,
): Promise<void> {
  await changePanels(
    dependencies,
    projectId,
    [...undoRecord.keys()],
    (panel) => undoRecord.get(panel.id) ?? null,
  );
}
