import type { Material } from '../../../utils/model/material';
import type { Executor } from '../createDatabase';
import { selectRows } from '../rows';
import { tables } from '../tables';

export function listMaterials(executor: Executor): Promise<Material[]> {
  const sql = 'SELECT * FROM materials ORDER BY kind, name COLLATE NOCASE, id';
  return selectRows(executor, tables.materials, sql);
}
