import type { MaterialDetails } from '../../../utils/materials/materialDraft';
import { upsertRows } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';

/** Resolves with the new material's id. */
export async function createMaterial(
  { database, createId }: Dependencies,
  details: MaterialDetails,
): Promise<string> {
  const material = { ...details, id: createId(), isArchived: false, isSample: false };
  await database.runTransaction((executor) => upsertRows(executor, tables.materials, [material]));
  return material.id;
}
