import { buildSampleJob } from '../../../utils/sample/buildSampleJob';
import { getBusiness } from '../../database/repositories/businessRepository';
import { insertJob } from '../../database/repositories/jobRepository';
import { listMaterials } from '../../database/repositories/materialRepository';
import { listProjectSummaries } from '../../database/repositories/projectRepository';
import { upsertRows } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';

/** Resolves with the id of the sample project, which it creates unless one exists. */
export function loadSampleProject({ database, clock, createId }: Dependencies): Promise<string> {
  return database.runTransaction(async (executor) => {
    const existingSample = (await listProjectSummaries(executor)).find(({ isSample }) => isSample);
    if (existingSample) return existingSample.id;

    const business = await getBusiness(executor);
    const job = buildSampleJob({ business, now: clock.getCurrentTime(), createId });
    const storedIds = new Set((await listMaterials(executor)).map(({ id }) => id));
    const newMaterials = job.materials.filter(({ id }) => !storedIds.has(id));
    await upsertRows(executor, tables.materials, newMaterials);
    await insertJob(executor, job);
    return job.project.id;
  });
}
