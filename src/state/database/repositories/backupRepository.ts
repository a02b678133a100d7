import type { Dataset, TableName } from '../../../utils/backup/Dataset';
import type { Executor } from '../createDatabase';
import { deleteRows, selectRows, upsertRows } from '../rows';
import { type Table, tables } from '../tables';

type Row = Record<string, unknown>;

// The annotation fails to compile when a table is missing from Dataset.
const TABLE_NAMES: TableName[] = Object.keys(tables) as (keyof typeof tables)[];

/** Pairs each table with its rows in `dataset`, parents first. */
export function listTableRows(dataset: Dataset): { table: Table<Row>; rows: Row[] }[] {
  return TABLE_NAMES.map((name) => ({ table: tables[name], rows: dataset[name] }));
}

/** Each row lists its fields in schema order. */
export async function readDataset(executor: Executor): Promise<Dataset> {
  const rowsByTableName: Record<string, Row[]> = {};
  for (const name of TABLE_NAMES) {
    const sql = `SELECT ${tables[name].columns.join(', ')} FROM ${name} ORDER BY rowid`;
    rowsByTableName[name] = await selectRows<Row>(executor, tables[name], sql);
  }
  return rowsByTableName as Dataset;
}

/** Deletes every row and writes `dataset`. Call in a transaction. */
export async function replaceDataset(executor: Executor, dataset: Dataset): Promise<void> {
  for (const name of TABLE_NAMES.toReversed()) {
    await executor.executeStatement(`DELETE FROM ${name}`);
  }
  for (const { table, rows } of listTableRows(dataset)) await upsertRows(executor, table, rows);
}

/**
 * Changes the stored rows from `previous` to `next`. A row object that is in both is not written.
 * Call in a transaction.
 */
export async function updateDataset(
  executor: Executor,
  previous: Dataset,
  next: Dataset,
): Promise<void> {
  for (const name of TABLE_NAMES) {
    const previousRows = new Set<Row>(previous[name]);
    const changedRows = next[name].filter((row) => !previousRows.has(row));
    await upsertRows<Row>(executor, tables[name], changedRows);
  }
  // Deleting last keeps a cascade from reaching a row that has moved to another parent.
  for (const name of TABLE_NAMES) {
    const getId = (row: Row): string => String(row[tables[name].primaryKey]);
    const nextIds = new Set(next[name].map(getId));
    const deletedIds = previous[name].map(getId).filter((id) => !nextIds.has(id));
    await deleteRows(executor, tables[name], deletedIds);
  }
}

/** The earliest `createdAt` of the projects edited after `timestamp`, without the sample. */
export async function findOldestChangedProjectTime(
  executor: Executor,
  timestamp: string | null,
): Promise<string | null> {
  const [row] = await executor.executeStatement(
    'SELECT MIN(createdAt) AS createdAt FROM projects WHERE isSample = 0 AND updatedAt > ?',
    [timestamp ?? ''],
  );
  return row?.createdAt ? String(row.createdAt) : null;
}
