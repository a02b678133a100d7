import { deleteRows } from '../../database/rows';
import { tables } from '../../database/tables';
import { changeStoredFiles } from '../../files/storedFiles';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from '../projects/runProjectTransaction';

export function deleteSection(
  dependencies: Dependencies,
  projectId: string,
  sectionId: string,
): Promise<void> {
  return changeStoredFiles(dependencies, () =>
    runProjectTransaction(dependencies, projectId, (executor) =>
      deleteRows(executor, tables.sections, [sectionId]),
    ),
  );
}
