import { deleteRows } from '../../database/rows';
import { tables } from '../../database/tables';
import { changeStoredFiles } from '../../files/storedFiles';
import type { Dependencies } from '../../services/Dependencies';

export function deleteProject(dependencies: Dependencies, projectId: string): Promise<void> {
  return changeStoredFiles(dependencies, () =>
    dependencies.database.runTransaction((executor) =>
      deleteRows(executor, tables.projects, [projectId]),
    ),
  );
}
