import type { SqlRow, SqlValue } from '../services/SqlDriver';
import type { Executor } from './createDatabase';
import type { Table } from './tables';

// Keeps the widest table below SQLite's limit of 32,766 parameters per statement.
const UPSERT_BATCH_SIZE = 500;

function decodeRow<Entity>(table: Table<Entity>, row: SqlRow): Entity {
  const entity: Record<string, unknown> = { ...row };
  for (const column of table.booleanColumns) entity[column] = row[column] === 1;
  for (const column of table.jsonColumns) entity[column] = JSON.parse(String(row[column]));
  // Every row was validated by encodeRow when it was written.
  return entity as Entity;
}

function encodeRow<Entity>(table: Table<Entity>, entity: Entity): SqlValue[] {
  const row = table.schema.parse(entity) as SqlRow;
  for (const column of table.booleanColumns) row[column] = row[column] ? 1 : 0;
  for (const column of table.jsonColumns) row[column] = JSON.stringify(row[column]);
  return table.columns.map((column) => row[column] ?? null);
}

/** `sql` must select every column of `table`. */
export async function selectRows<Entity>(
  executor: Executor,
  table: Table<Entity>,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Entity[]> {
  const rows = await executor.executeStatement(sql, parameters);
  return rows.map((row) => decodeRow(table, row));
}

export async function findRow<Entity>(
  executor: Executor,
  table: Table<Entity>,
  id: string,
): Promise<Entity | null> {
  const sql = `SELECT * FROM ${table.name} WHERE ${table.primaryKey} = ?`;
  const [entity] = await selectRows(executor, table, sql, [id]);
  return entity ?? null;
}

export function listRowsById<Entity>(
  executor: Executor,
  table: Table<Entity>,
  ids: readonly string[],
): Promise<Entity[]> {
  const sql = `SELECT * FROM ${table.name} WHERE ${table.primaryKey} IN (SELECT value FROM json_each(?))`;
  return selectRows(executor, table, sql, [JSON.stringify(ids)]);
}

export async function getRow<Entity>(
  executor: Executor,
  table: Table<Entity>,
  id: string,
): Promise<Entity> {
  const entity = await findRow(executor, table, id);
  if (!entity) throw new Error(`${table.name} has no row with ${table.primaryKey} ${id}`);
  return entity;
}

/** Validates and writes `entities`. It avoids INSERT OR REPLACE, which deletes child rows. */
export async function upsertRows<Entity>(
  executor: Executor,
  table: Table<Entity>,
  entities: readonly NoInfer<Entity>[],
): Promise<void> {
  const rowPlaceholders = `(${table.columns.map(() => '?').join(', ')})`;
  const assignments = table.columns
    .filter((column) => column !== table.primaryKey)
    .map((column) => `${column} = excluded.${column}`);

  for (let startIndex = 0; startIndex < entities.length; startIndex += UPSERT_BATCH_SIZE) {
    const batch = entities.slice(startIndex, startIndex + UPSERT_BATCH_SIZE);
    await executor.executeStatement(
      `INSERT INTO ${table.name} (${table.columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')}
       ON CONFLICT (${table.primaryKey}) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((entity) => encodeRow(table, entity)),
    );
  }
}

/** Applies `changes` to the stored row and resolves with the result. */
export async function updateRow<Entity>(
  executor: Executor,
  table: Table<Entity>,
  id: string,
  changes: Partial<NoInfer<Entity>>,
): Promise<Entity> {
  const entity = { ...(await getRow(executor, table, id)), ...changes };
  await upsertRows(executor, table, [entity]);
  return entity;
}

export async function deleteRows(
  executor: Executor,
  table: Table<unknown>,
  ids: readonly string[],
): Promise<void> {
  await executor.executeStatement(
    `DELETE FROM ${table.name} WHERE ${table.primaryKey} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}
