import { getNextSortOrder } from '../../../utils/collections/getNextSortOrder';
import { groupIntoBays } from '../../../utils/layout/groupIntoBays';
import { listUnstackedPanels } from '../../../utils/panels/listUnstackedPanels';
import { listProjectPanels } from '../../database/repositories/jobRepository';
import { upsertRows } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from '../projects/runProjectTransaction';
import type { UndoRecord } from './editPanels';

/** Appends the panels to `sectionId`. Those that shared a bay still do. */
export function movePanels(
  dependencies: Dependencies,
  projectId: string,
  panelIds: string[],
  sectionId: string,
): Promise<UndoRecord> {
  const selectedIds = new Set(panelIds);
  return runProjectTransaction(dependencies, projectId, async (executor) => {
    const panels = await listProjectPanels(executor, projectId);
    const outsidePanels = panels.filter((panel) => panel.sectionId !== sectionId);
    const firstSortOrder = getNextSortOrder(panels);
    const movedPanels = groupIntoBays(outsidePanels)
      .map((bay) => bay.filter(({ id }) => selectedIds.has(id)))
      .flatMap((bay) => bay.map((panel, index) => ({ ...panel, isStacked: index > 0 })))
      .map((panel, index) => ({ ...panel, sectionId, sortOrder: firstSortOrder + index }));
    const changedPanels = [...listUnstackedPanels(outsidePanels, panelIds), ...movedPanels];
    await upsertRows(executor, tables.panels, changedPanels);

    const changedIds = new Set(changedPanels.map(({ id }) => id));
    return new Map(
      panels
        .filter(({ id }) => changedIds.has(id))
        .map((panel) => [
          panel.id,
          { sectionId: panel.sectionId, sortOrder: panel.sortOrder, isStacked: panel.isStacked },
        ]),
    );
  });
}
