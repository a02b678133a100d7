import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDriver } from '../../src/state/services/SqlDriver';
import { createSqlJsDriver } from './createSqlJsDriver';
import { isSwitchOn, throwIfSwitchOn } from './previewSwitches';

const DATABASE_KEY = 'database';

/** In-memory SQLite that is copied to IndexedDB after each commit. */
export async function openBrowserSqlDriver(): Promise<SqlDriver> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const sqlJsDatabase = new sqlJs.Database(await get<Uint8Array>(DATABASE_KEY));
  const driver = createSqlJsDriver(sqlJsDatabase);
  if (isSwitchOn('in-memory')) return driver;

  async function commitAndPersist(): Promise<[]> {
    throwIfSwitchOn('fail-writes');
    await driver.executeStatement('COMMIT');
    const databaseBytes = sqlJsDatabase.export();
    // export() reopens the connection, which resets its pragmas.
    await driver.executeStatement('PRAGMA foreign_keys = ON');
    await set(DATABASE_KEY, databaseBytes);
    return [];
  }

  return {
    executeStatement: (sql, parameters) =>
      sql === 'COMMIT' ? commitAndPersist() : driver.executeStatement(sql, parameters),
  };
}
