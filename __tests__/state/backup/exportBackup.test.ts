import { unzipSync } from 'fflate';
import { getBackupStatus } from '../../../src/state/backup/backupStatus';
import { saveBackup, shareBackup } from '../../../src/state/backup/exportBackup';
import type { BackupStage } from '../../../src/utils/backup/BackupProgress';
import {
  createPhone,
  createZip,
  exportZip,
  ignoreProgress,
  listTemporaryPaths,
  readZipDocument,
} from '../../support/backups';
import type { TestDependencies } from '../../support/createTestDependencies';
import { buildFullDataset } from '../../support/datasetBuilders';

async function readLastBackupTime(phone: TestDependencies) {
  return (await getBackupStatus(phone, phone.sqlDriver)).lastBackupAt;
}

test('a backup holds database.json and every referenced file', async () => {
  const zipBytes = await createZip(buildFullDataset());

  expect(Object.keys(unzipSync(zipBytes)).sort()).toEqual([
    'database.json',
    'logo/logo-1.png',
    'photos/photo-1-thumbnail.jpg',
    'photos/photo-1.jpg',
    'photos/photo-2-thumbnail.jpg',
    'photos/photo-2.jpg',
    'photos/photo-3-thumbnail.jpg',
    'photos/photo-3.jpg',
    'quotes/acceptance-1.pdf',
    'quotes/quote-1.pdf',
  ]);
});

test('database.json holds every column of every table in the SQLite schema', async () => {
  const phone = await createPhone(buildFullDataset());
  const schemaColumns = await phone.sqlDriver.executeStatement(`
    SELECT tables.name || '.' || columns.name AS name
    FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table'`);

  const { tables } = readZipDocument(await exportZip(phone));

  const exportedColumns = Object.entries(tables).flatMap(([tableName, [firstRow]]) =>
    Object.keys(firstRow ?? {}).map((column) => `${tableName}.${column}`),
  );
  expect(exportedColumns.sort()).toEqual(schemaColumns.map((column) => column.name).sort());
});

test('the manifest holds the size and SHA-256 of a file', async () => {
  const phone = await createPhone(buildFullDataset());
  await phone.fileStore.writeText('/private/logo/logo-1.png', 'abc');

  const { manifest } = readZipDocument(await exportZip(phone));

  expect(manifest.files).toContainEqual({
    path: 'logo/logo-1.png',
    sizeBytes: 3,
    sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
});

test('saveBackup reports the files that were already missing', async () => {
  const phone = await createPhone(buildFullDataset());
  await phone.fileStore.deletePath('/private/photos/photo-1.jpg');

  const result = await saveBackup(phone, ignoreProgress);

  expect(result).toEqual({ outcome: 'completed', missingFileCount: 1 });
});

test('saveBackup reports each stage in order', async () => {
  const stages = new Set<BackupStage>();

  await saveBackup(await createPhone(buildFullDataset()), ({ stage }) => stages.add(stage));

  expect([...stages]).toEqual(['reading', 'copying', 'compressing']);
});

test('a completed save sets the last backup time to the time of its snapshot', async () => {
  const phone = await createPhone(buildFullDataset());

  const { createdAt } = readZipDocument(await exportZip(phone));

  expect(await readLastBackupTime(phone)).toBe(createdAt);
});

test('a completed save leaves no temporary file', async () => {
  const phone = await createPhone(buildFullDataset());

  await saveBackup(phone, ignoreProgress);

  expect(listTemporaryPaths(phone)).toEqual([]);
});

test('a cancelled save sets no last backup time', async () => {
  const phone = await createPhone(buildFullDataset());
  phone.documentPicker.exportFile.mockResolvedValue('cancelled');

  const { outcome } = await saveBackup(phone, ignoreProgress);

  expect(outcome).toBe('cancelled');
  expect(await readLastBackupTime(phone)).toBeNull();
});

test('a share sets no last backup time', async () => {
  const phone = await createPhone(buildFullDataset());

  await shareBackup(phone, ignoreProgress);

  expect(await readLastBackupTime(phone)).toBeNull();
});

test('only the latest shared archive stays for the receiving app', async () => {
  const phone = await createPhone(buildFullDataset());
  await shareBackup(phone, ignoreProgress);
  phone.clock.setCurrentTime(new Date(2027, 0, 8, 9, 30));

  await shareBackup(phone, ignoreProgress);

  expect(listTemporaryPaths(phone)).toEqual([
    '/cache/temporary/backup-export/CageTally-backup-2027-01-08-0930.zip',
  ]);
});

test.each<[string, (phone: TestDependencies) => unknown, string]>([
  [
    'the picker fails',
    ({ documentPicker }) => documentPicker.exportFile.mockRejectedValue(new Error('EIO')),
    'EIO',
  ],
  [
    'the archive lacks an entry',
    ({ zipArchiver }) => {
      const { listEntries } = zipArchiver;
      zipArchiver.listEntries = async (zipPath) => (await listEntries(zipPath)).slice(1);
    },
    'came out incomplete',
  ],
  [
    'a restore would refuse a row',
    ({ sqlDriver }) => sqlDriver.executeStatement('UPDATE panels SET widthUm = -1'),
    'tables.panels.0.widthUm',
  ],
  [
    'database.json is past its limit',
    ({ fileStore }) => jest.spyOn(fileStore, 'getFileSize').mockResolvedValue(200_000_001),
    'up to 200 MB',
  ],
  [
    'the storage is full',
    ({ fileStore }) => jest.spyOn(fileStore, 'getFreeBytes').mockResolvedValue(100),
    'not enough storage space',
  ],
])('saveBackup rejects and leaves nothing when %s', async (_condition, arrangeFailure, message) => {
  const phone = await createPhone(buildFullDataset());
  await arrangeFailure(phone);

  await expect(saveBackup(phone, ignoreProgress)).rejects.toThrow(message);

  expect(await readLastBackupTime(phone)).toBeNull();
  expect(listTemporaryPaths(phone)).toEqual([]);
});

test('shareBackup rejects and leaves nothing when there is no share target', async () => {
  const phone = await createPhone(buildFullDataset());
  phone.fileSharer.shareFile.mockRejectedValue(new Error('No activity found'));

  await expect(shareBackup(phone, ignoreProgress)).rejects.toThrow('No share or print target');

  expect(listTemporaryPaths(phone)).toEqual([]);
});
