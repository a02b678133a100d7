import type { DecimalString } from '../../../utils/decimal/DecimalString';
import { getRow, updateRow } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from '../projects/runProjectTransaction';

/** A null `wastePercent` returns the job to the material's own percentage. */
export function setWasteOverride(
  dependencies: Dependencies,
  projectId: string,
  materialId: string,
  wastePercent: DecimalString | null,
): Promise<void> {
  return runProjectTransaction(dependencies, projectId, async (executor) => {
    const { wasteOverrides } = await getRow(executor, tables.estimates, projectId);
    if (wastePercent === null) {
      delete wasteOverrides[materialId];
    } else {
      wasteOverrides[materialId] = wastePercent;
    }
    await updateRow(executor, tables.estimates, projectId, { wasteOverrides });
  });
}
