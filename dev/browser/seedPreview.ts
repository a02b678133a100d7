import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';
import { createDatabase } from '../../src/state/database/createDatabase';
import { migrateDatabase } from '../../src/state/database/migrateDatabase';
import { replaceDataset } from '../../src/state/database/repositories/backupRepository';
import type { Dataset } from '../../src/utils/backup/Dataset';
import { createSqlJsDriver } from '../services/createSqlJsDriver';

const SEED_URL = '/seed.sqlite';

async function buildDatabaseBytes(dataset: Dataset): Promise<Buffer> {
  const sqlJsDatabase = new (await initSqlJs()).Database();
  const database = createDatabase(createSqlJsDriver(sqlJsDatabase));
  await migrateDatabase(database);
  await database.runTransaction((executor) => replaceDataset(executor, dataset));
  return Buffer.from(sqlJsDatabase.export());
}

/** Runs in the page. It writes to idb-keyval's default store, as `openBrowserSqlDriver` does. */
async function storeDatabase(seedUrl: string): Promise<void> {
  const databaseBytes = new Uint8Array(await (await fetch(seedUrl)).arrayBuffer());
  await new Promise((resolve, reject) => {
    const request = indexedDB.open('keyval-store');
    request.onerror = reject;
    request.onsuccess = () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      transaction.objectStore('keyval').put(databaseBytes, 'database');
      transaction.oncomplete = resolve;
      transaction.onerror = reject;
    };
  });
}

/** Opens the preview in a new browser profile, with `dataset` as its database and no files. */
export async function seedPreview(page: Page, dataset: Dataset, url = '/'): Promise<void> {
  const body = await buildDatabaseBytes(dataset);
  await page.goto(url);
  await page.getByText('No projects yet').waitFor();
  await page.route(`**${SEED_URL}`, (route) => route.fulfill({ body }), { times: 1 });
  await page.evaluate(storeDatabase, SEED_URL);
  await page.reload();
}
