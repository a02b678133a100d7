import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import { listDatasetPaths } from '../../src/state/backup/datasetIntegrity';
import { saveBackup } from '../../src/state/backup/exportBackup';
import { inspectBackup } from '../../src/state/backup/inspectBackup';
import { restoreBackup, type RestoreStrategy } from '../../src/state/backup/restoreBackup';
import {
  readDataset,
  replaceDataset,
} from '../../src/state/database/repositories/backupRepository';
import type { Dependencies } from '../../src/state/services/Dependencies';
import type { BackupDocument } from '../../src/utils/backup/backupFormat';
import type { Dataset } from '../../src/utils/backup/Dataset';
import type { FakeServices } from './createFakeServices';
import { createTestDependencies, type TestDependencies } from './createTestDependencies';

export const REPLACE: RestoreStrategy = { mode: 'replace' };
export const MERGE: RestoreStrategy = { mode: 'merge', choices: new Map() };

export function ignoreProgress() {}

/** Stores `dataset`, and writes `bytes of <path>` to each file that it references. */
export async function seedDataset({ database, fileStore }: Dependencies, dataset: Dataset) {
  for (const path of listDatasetPaths(dataset)) {
    await fileStore.writeText(`${fileStore.privateDirectory}/${path}`, `bytes of ${path}`);
  }
  await database.runTransaction((executor) => replaceDataset(executor, dataset));
}

export async function createPhone(dataset?: Dataset) {
  const phone = await createTestDependencies();
  if (dataset) await seedDataset(phone, dataset);
  return phone;
}

export function readPhoneDataset({ database }: Dependencies) {
  return database.runRead(readDataset);
}

/** Resolves with the bytes of the next file that the app saves through the document picker. */
export function captureSavedFile({ documentPicker, fileStore }: FakeServices) {
  return new Promise<Uint8Array>((resolve) => {
    documentPicker.exportFile.mockImplementationOnce(async ({ path }) => {
      resolve(fileStore.readBytes(path));
      return 'completed';
    });
  });
}

/** Makes `bytes` the next file that the user picks. */
export function setPickedFile({ documentPicker, fileStore }: FakeServices, bytes: Uint8Array) {
  documentPicker.importZipFile.mockImplementationOnce(async (outputPath) => {
    fileStore.files.set(outputPath, Buffer.from(bytes));
    return 'completed';
  });
}

export async function exportZip(phone: TestDependencies) {
  const savedBytes = captureSavedFile(phone);
  await saveBackup(phone, ignoreProgress);
  return savedBytes;
}

export async function createZip(dataset: Dataset) {
  return exportZip(await createPhone(dataset));
}

export async function inspectZip(phone: TestDependencies, zipBytes: Uint8Array) {
  setPickedFile(phone, zipBytes);
  return (await inspectBackup(phone, ignoreProgress))!;
}

export async function restoreZip(
  phone: TestDependencies,
  zipBytes: Uint8Array,
  strategy: RestoreStrategy,
) {
  return restoreBackup(phone, await inspectZip(phone, zipBytes), strategy, ignoreProgress);
}

export function editZipEntries(zipBytes: Uint8Array, editEntries: (entries: Unzipped) => unknown) {
  const entries = unzipSync(zipBytes);
  editEntries(entries);
  return zipSync(entries);
}

export function readZipDocument(zipBytes: Uint8Array): BackupDocument {
  return JSON.parse(strFromU8(unzipSync(zipBytes)['database.json']!));
}

export function editZipDocument(
  zipBytes: Uint8Array,
  editDocument: (backupDocument: BackupDocument) => unknown,
) {
  const backupDocument = readZipDocument(zipBytes);
  editDocument(backupDocument);
  return editZipEntries(zipBytes, (entries) => {
    entries['database.json'] = strToU8(JSON.stringify(backupDocument));
  });
}

export function listTemporaryPaths({ fileStore }: FakeServices) {
  return fileStore.listPaths(fileStore.temporaryDirectory);
}
