import { createSerialQueue } from '../../utils/async/createSerialQueue';
import { createDefaultBusiness } from '../../utils/defaults/createDefaultBusiness';
import { BUSINESS_ID } from '../../utils/model/business';
import { createDatabase } from '../database/createDatabase';
import { migrateDatabase } from '../database/migrateDatabase';
import { findRow, upsertRows } from '../database/rows';
import { tables } from '../database/tables';
import { cleanUpStoredFiles } from '../files/storedFiles';
import { deleteTemporaryPath } from '../files/temporaryFiles';
import type { Dependencies } from '../services/Dependencies';
import type { Services } from '../services/Services';

async function ensureBusinessRow({ database, locale }: Dependencies): Promise<void> {
  if (await database.runRead((executor) => findRow(executor, tables.business, BUSINESS_ID))) return;
  await database.runTransaction((executor) =>
    upsertRows(executor, tables.business, [createDefaultBusiness(locale)]),
  );
}

/** Opens and migrates the database. It deletes no file when that fails. */
export async function launchApp(services: Services): Promise<Dependencies> {
  const driver = await services.openSqlDriver();
  await driver.executeStatement('PRAGMA foreign_keys = ON');
  // SQLite has no writable temporary directory on Android.
  await driver.executeStatement('PRAGMA temp_store = MEMORY');

  const database = createDatabase(driver);
  const initialVersion = await migrateDatabase(database);
  const dependencies = { ...services, database, storedFileQueue: createSerialQueue() };
  await ensureBusinessRow(dependencies);

  await deleteTemporaryPath(services, services.fileStore.temporaryDirectory);
  // A new database references nothing, so a cleanup would delete the files of a lost database.
  if (initialVersion > 0) void cleanUpStoredFiles(dependencies);
  return dependencies;
}
