import type { Executor } from '../createDatabase';
import { tables } from '../tables';

/** The relative path of every file that a row references. */
export async function listReferencedPaths(executor: Executor): Promise<string[]> {
  const selects = Object.values(tables).flatMap(({ name, fileColumns }) =>
    fileColumns.map(
      (column) => `SELECT ${column} AS path FROM ${name} WHERE ${column} IS NOT NULL`,
    ),
  );
  const rows = await executor.executeStatement(selects.join(' UNION '));
  return rows.map((row) => String(row.path));
}
