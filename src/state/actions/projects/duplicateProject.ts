import { copyJob } from '../../../utils/projects/copyJob';
import { getJob, insertJob } from '../../database/repositories/jobRepository';
import type { Dependencies } from '../../services/Dependencies';

/** Resolves with the id of the copy. */
export function duplicateProject(
  { database, clock, createId }: Dependencies,
  projectId: string,
): Promise<string> {
  return database.runTransaction(async (executor) => {
    const copiedJob = copyJob(await getJob(executor, projectId), clock.getCurrentTime(), createId);
    await insertJob(executor, copiedJob);
    return copiedJob.project.id;
  });
}
