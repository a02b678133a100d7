import { createDefaultEstimate } from '../../../utils/defaults/createDefaultEstimate';
import type { Project, ProjectDetails } from '../../../utils/model/project';
import { getBusiness } from '../../database/repositories/businessRepository';
import { upsertRows } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';

/** Resolves with the new project's id. */
export function createProject(
  { database, clock, createId }: Dependencies,
  details: ProjectDetails,
): Promise<string> {
  const createdAt = clock.getCurrentTime().toISOString();
  const project: Project = {
    ...details,
    id: createId(),
    status: 'draft',
    isSample: false,
    createdAt,
    updatedAt: createdAt,
  };
  return database.runTransaction(async (executor) => {
    const estimate = createDefaultEstimate(project.id, await getBusiness(executor));
    await upsertRows(executor, tables.projects, [project]);
    await upsertRows(executor, tables.estimates, [estimate]);
    return project.id;
  });
}
