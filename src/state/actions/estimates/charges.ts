import { getNextSortOrder } from '../../../utils/collections/getNextSortOrder';
import type { JobCharge, SavedCharge } from '../../../utils/model/charge';
import type { ChargeDraft } from '../../../utils/pricing/chargeDraft';
import type { Executor } from '../../database/createDatabase';
import { listProjectRows } from '../../database/repositories/jobRepository';
import { listSavedCharges } from '../../database/repositories/savedChargeRepository';
import { deleteRows, updateRow, upsertRows } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from '../projects/runProjectTransaction';

/** A saved charge with the same label is replaced, which is how its price is updated. */
async function saveForReuse(executor: Executor, charge: SavedCharge): Promise<void> {
  const savedCharges = await listSavedCharges(executor);
  const existingCharge = savedCharges.find(
    ({ label }) => label.toLowerCase() === charge.label.toLowerCase(),
  );
  await upsertRows(executor, tables.savedCharges, [
    { ...charge, id: existingCharge?.id ?? charge.id },
  ]);
}

/** Updates `chargeId`, or without it appends a charge. */
export function saveCharge(
  dependencies: Dependencies,
  projectId: string,
  draft: ChargeDraft,
  chargeId?: string,
): Promise<void> {
  const { isSavedForReuse, ...details } = draft;
  return runProjectTransaction(dependencies, projectId, async (executor) => {
    if (chargeId) {
      await updateRow(executor, tables.jobCharges, chargeId, details);
    } else {
      const sortOrder = getNextSortOrder(
        await listProjectRows(executor, tables.jobCharges, projectId),
      );
      await upsertRows(executor, tables.jobCharges, [
        { ...details, id: dependencies.createId(), projectId, sortOrder },
      ]);
    }
    if (isSavedForReuse) await saveForReuse(executor, { ...details, id: dependencies.createId() });
  });
}

export function deleteCharge(
  dependencies: Dependencies,
  { id, projectId }: JobCharge,
): Promise<void> {
  return runProjectTransaction(dependencies, projectId, (executor) =>
    deleteRows(executor, tables.jobCharges, [id]),
  );
}

export function deleteSavedCharge(
  { database }: Dependencies,
  savedChargeId: string,
): Promise<void> {
  return database.runTransaction((executor) =>
    deleteRows(executor, tables.savedCharges, [savedChargeId]),
  );
}
