import { updateSortOrders } from '../../database/repositories/jobRepository';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from './runProjectTransaction';

/** `orderedIds` lists every section of the project, or every panel of one section. */
export function reorderRows(
  dependencies: Dependencies,
  projectId: string,
  tableName: 'sections' | 'panels',
  orderedIds: string[],
): Promise<void> {
  return runProjectTransaction(dependencies, projectId, (executor) =>
    updateSortOrders(executor, tables[tableName], orderedIds),
  );
}
