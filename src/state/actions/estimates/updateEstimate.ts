import type { Estimate } from '../../../utils/model/estimate';
import { updateRow } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from '../projects/runProjectTransaction';

export async function updateEstimate(
  dependencies: Dependencies,
  projectId: string,
  changes: Partial<Estimate>,
): Promise<void> {
  await runProjectTransaction(dependencies, projectId, (executor) =>
    updateRow(executor, tables.estimates, projectId, changes),
  );
}
