import { type Business, BUSINESS_ID } from '../../../utils/model/business';
import { updateRow } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';

export async function updateBusiness(
  { database, clock }: Dependencies,
  changes: Partial<Business>,
): Promise<void> {
  const editedAt = clock.getCurrentTime().toISOString();
  await database.runTransaction((executor) =>
    updateRow(executor, tables.business, BUSINESS_ID, { ...changes, editedAt }),
  );
}
