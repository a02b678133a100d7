import type { MaterialDetails } from '../../../utils/materials/materialDraft';
import type { Material } from '../../../utils/model/material';
import { updateRow } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';

export async function updateMaterial(
  { database }: Dependencies,
  materialId: string,
  changes: MaterialDetails | Pick<Material, 'isArchived'>,
): Promise<void> {
  await database.runTransaction((executor) =>
    updateRow(executor, tables.materials, materialId, changes),
  );
}
