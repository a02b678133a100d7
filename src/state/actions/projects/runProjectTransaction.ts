import type { DatabaseWork } from '../../database/createDatabase';
import { updateRow } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';

/** Every edit inside a project uses this transaction, which also sets the project's `updatedAt`. */
export function runProjectTransaction<Result>(
  { database, clock }: Dependencies,
  projectId: string,
  work: DatabaseWork<Result>,
): Promise<Result> {
  return database.runTransaction(async (executor) => {
    const updatedAt = clock.getCurrentTime().toISOString();
    await updateRow(executor, tables.projects, projectId, { updatedAt });
    return work(executor);
  });
}
