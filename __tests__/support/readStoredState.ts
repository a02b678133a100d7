import { tables } from '../../src/state/database/tables';
import type { SqlRow } from '../../src/state/services/SqlDriver';
import type { FakeServices } from './createFakeServices';

/** Every raw row by table name, and the bytes of every private file by relative path. */
export async function readStoredState({
  sqlDriver,
  fileStore,
}: Pick<FakeServices, 'sqlDriver' | 'fileStore'>) {
  const rows: Record<string, SqlRow[]> = {};
  for (const { name, primaryKey } of Object.values(tables)) {
    rows[name] = await sqlDriver.executeStatement(`SELECT * FROM ${name} ORDER BY ${primaryKey}`);
  }
  const files: Record<string, string> = {};
  for (const path of fileStore.listPaths(fileStore.privateDirectory)) {
    const relativePath = path.slice(fileStore.privateDirectory.length + 1);
    files[relativePath] = fileStore.readBytes(path).toString('latin1');
  }
  return { rows, files };
}
