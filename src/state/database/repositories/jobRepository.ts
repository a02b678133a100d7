import type { Job } from '../../../utils/model/job';
import type { Panel } from '../../../utils/model/panel';
import type { Executor } from '../createDatabase';
import { findRow, getRow, selectRows, upsertRows } from '../rows';
import { type Table, tables } from '../tables';
import { getBusiness } from './businessRepository';
import { listMaterials } from './materialRepository';

/** A project's sections, charges or options, in order. */
export function listProjectRows<Entity extends { projectId: string; sortOrder: number }>(
  executor: Executor,
  table: Table<Entity>,
  projectId: string,
): Promise<Entity[]> {
  const sql = `SELECT * FROM ${table.name} WHERE projectId = ? ORDER BY sortOrder, id`;
  return selectRows(executor, table, sql, [projectId]);
}

export function listProjectPanels(executor: Executor, projectId: string): Promise<Panel[]> {
  const sql = `
    SELECT panels.* FROM sections JOIN panels ON panels.sectionId = sections.id
    WHERE sections.projectId = ?
    ORDER BY sections.sortOrder, sections.id, panels.sortOrder`;
  return selectRows(executor, tables.panels, sql, [projectId]);
}

export async function findJob(executor: Executor, projectId: string): Promise<Job | null> {
  const project = await findRow(executor, tables.projects, projectId);
  if (!project) return null;
  return {
    project,
    business: await getBusiness(executor),
    materials: await listMaterials(executor),
    sections: await listProjectRows(executor, tables.sections, projectId),
    panels: await listProjectPanels(executor, projectId),
    estimate: await getRow(executor, tables.estimates, projectId),
    charges: await listProjectRows(executor, tables.jobCharges, projectId),
    options: await listProjectRows(executor, tables.quoteOptions, projectId),
  };
}

export async function getJob(executor: Executor, projectId: string): Promise<Job> {
  const job = await findJob(executor, projectId);
  if (!job) throw new Error(`projects has no row with id ${projectId}`);
  return job;
}

/** Writes the rows that belong to the project; the business and materials are shared. */
export async function insertJob(
  executor: Executor,
  job: Omit<Job, 'business' | 'materials'>,
): Promise<void> {
  await upsertRows(executor, tables.projects, [job.project]);
  await upsertRows(executor, tables.estimates, [job.estimate]);
  await upsertRows(executor, tables.sections, job.sections);
  await upsertRows(executor, tables.panels, job.panels);
  await upsertRows(executor, tables.jobCharges, job.charges);
  await upsertRows(executor, tables.quoteOptions, job.options);
}

/** Sets the `sortOrder` of each row to its index in `orderedIds`. */
export async function updateSortOrders(
  executor: Executor,
  table: Table<{ sortOrder: number }>,
  orderedIds: string[],
): Promise<void> {
  await executor.executeStatement(
    `UPDATE ${table.name} SET sortOrder = ordered.key
     FROM json_each(?) AS ordered WHERE ${table.name}.id = ordered.value`,
    [JSON.stringify(orderedIds)],
  );
}
