import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { createSqlJsDriver } from '../../dev/services/createSqlJsDriver';
import { launchApp } from '../../src/state/actions/launchApp';
import {
  createPhone,
  MERGE,
  readPhoneDataset,
  readZipDocument,
  REPLACE,
  restoreZip,
} from '../support/backups';
import { createFakeServices } from '../support/createFakeServices';
import type { TestDependencies } from '../support/createTestDependencies';

// Version 1.0.0 wrote both fixtures from the same data. They must never be regenerated.
const DATABASE_BYTES = readFileSync(`${__dirname}/../fixtures/format1/database.sqlite`);
const ZIP_BYTES = readFileSync(`${__dirname}/../fixtures/format1/backup.zip`);
const { tables: expectedDataset, manifest } = readZipDocument(ZIP_BYTES);

test('the format 1 fixtures have rows in all 12 tables', () => {
  expect(Object.values(expectedDataset).filter((rows) => rows.length > 0)).toHaveLength(12);
});

test('a format 1 database opens with every row', async () => {
  const sqlDriver = createSqlJsDriver(new (await initSqlJs()).Database(DATABASE_BYTES));

  const phone = await launchApp({
    ...(await createFakeServices()),
    openSqlDriver: async () => sqlDriver,
  });

  expect(await readPhoneDataset(phone)).toMatchObject(expectedDataset);
});

describe.each([REPLACE, MERGE])('a format 1 backup that is restored by $mode', (strategy) => {
  let phone: TestDependencies;

  beforeEach(async () => {
    phone = await createPhone();
    await restoreZip(phone, ZIP_BYTES, strategy);
  });

  test('has every row', async () => {
    expect(await readPhoneDataset(phone)).toMatchObject(expectedDataset);
  });

  test('has its photo, thumbnail, logo, quote and acceptance', async () => {
    const hashes = await Promise.all(
      manifest.files.map(({ path }) => phone.fileStore.hashFile(`/private/${path}`)),
    );

    expect(hashes).toHaveLength(5);
    expect(hashes).toEqual(manifest.files.map(({ sha256 }) => sha256));
  });
});
