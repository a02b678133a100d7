import { listUnstackedPanels } from '../../../utils/panels/listUnstackedPanels';
import { listProjectPanels } from '../../database/repositories/jobRepository';
import { deleteRows, upsertRows } from '../../database/rows';
import { tables } from '../../database/tables';
import { changeStoredFiles } from '../../files/storedFiles';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from '../projects/runProjectTransaction';

export function deletePanels(
  dependencies: Dependencies,
  projectId: string,
  panelIds: string[],
): Promise<void> {
  return changeStoredFiles(dependencies, () =>
    runProjectTransaction(dependencies, projectId, async (executor) => {
      const panels = await listProjectPanels(executor, projectId);
      await upsertRows(executor, tables.panels, listUnstackedPanels(panels, panelIds));
      await deleteRows(executor, tables.panels, panelIds);
    }),
  );
}
