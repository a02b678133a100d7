import type { Project, ProjectDetails } from '../../../utils/model/project';
import { updateRow } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from './runProjectTransaction';

export async function updateProject(
  dependencies: Dependencies,
  projectId: string,
  changes: ProjectDetails | Pick<Project, 'status'>,
): Promise<void> {
  await runProjectTransaction(dependencies, projectId, (executor) =>
    updateRow(executor, tables.projects, projectId, changes),
  );
}
