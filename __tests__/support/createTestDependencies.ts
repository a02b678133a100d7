import { launchApp } from '../../src/state/actions/launchApp';
import { getJob, insertJob } from '../../src/state/database/repositories/jobRepository';
import { upsertRows } from '../../src/state/database/rows';
import { tables } from '../../src/state/database/tables';
import type { Dependencies } from '../../src/state/services/Dependencies';
import type { Job } from '../../src/utils/model/job';
import { createFakeServices } from './createFakeServices';

/** Stores `job` together with its business and materials. */
export function seedJob({ database }: Dependencies, job: Job) {
  return database.runTransaction(async (executor) => {
    await upsertRows(executor, tables.business, [job.business]);
    await upsertRows(executor, tables.materials, job.materials);
    await insertJob(executor, job);
  });
}

export function readJob({ database }: Dependencies, projectId = 'project-1') {
  return database.runRead((executor) => getJob(executor, projectId));
}

/** A launched app without a UI, on new fake services, optionally holding `job`. */
export async function createTestDependencies(job?: Job) {
  const services = await createFakeServices();
  const dependencies = { ...(await launchApp(services)), ...services };
  if (job) await seedJob(dependencies, job);
  return dependencies;
}

export type TestDependencies = Awaited<ReturnType<typeof createTestDependencies>>;
