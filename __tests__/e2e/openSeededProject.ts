import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';
import { createSqlJsDriver } from '../../dev/services/createSqlJsDriver';
import { createDatabase } from '../../src/state/database/createDatabase';
import { migrateDatabase } from '../../src/state/database/migrateDatabase';
import { insertJob } from '../../src/state/database/repositories/jobRepository';
import { upsertRows } from '../../src/state/database/rows';
import { tables } from '../../src/state/database/tables';
import type { Job } from '../../src/utils/model/job';

async function buildDatabaseBytes(job: Job) {
  const sqlJsDatabase = new (await initSqlJs()).Database();
  const database = createDatabase(createSqlJsDriver(sqlJsDatabase));
  await migrateDatabase(database);
  await database.runTransaction(async (executor) => {
    await upsertRows(executor, tables.business, [job.business]);
    await upsertRows(executor, tables.materials, job.materials);
    await insertJob(executor, job);
  });
  return sqlJsDatabase.export();
}

/** Runs in the page. It writes to idb-keyval's default store, as `openBrowserSqlDriver` does. */
function storeDatabaseBytes(databaseBytes: Uint8Array) {
  return new Promise((resolve, reject) => {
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

/** Replaces the preview's database with one that holds only `job`, and opens that project. */
export async function openSeededProject(page: Page, job: Job) {
  await page.goto('/');
  await page.getByText('No projects yet').waitFor();
  await page.evaluate(storeDatabaseBytes, await buildDatabaseBytes(job));
  await page.reload();
  await page.getByRole('button', { name: /Edited/ }).click();
}
