import {
  assertDocumentSize,
  assertEntryCount,
  type SizedFile,
  sumFileSizes,
} from '../../utils/backup/archiveLayout';
import {
  BACKUP_FORMAT,
  type BackupDocument,
  DOCUMENT_FILE_NAME,
  type ManifestFile,
} from '../../utils/backup/backupFormat';
import { BACKUP_MESSAGES } from '../../utils/backup/backupMessages';
import type { ProgressListener } from '../../utils/backup/BackupProgress';
import { UserFacingError } from '../../utils/errors/UserFacingError';
import { SCHEMA_VERSION } from '../database/migrateDatabase';
import { readDataset } from '../database/repositories/backupRepository';
import { resolveStoredPath } from '../files/storedFiles';
import { createTemporaryPath, deleteTemporaryPath } from '../files/temporaryFiles';
import type { Dependencies } from '../services/Dependencies';
import type { FileStore } from '../services/FileStore';
import type { ZipEntry } from '../services/ZipArchiver';
import { assertFreeSpace } from './assertFreeSpace';
import { listDatasetPaths } from './datasetIntegrity';
import { parseBackupDocument } from './parseBackupDocument';

async function measureStoredFiles(
  fileStore: FileStore,
  paths: readonly string[],
): Promise<{ existingFiles: SizedFile[]; missingPaths: string[] }> {
  const existingFiles: SizedFile[] = [];
  const missingPaths: string[] = [];
  for (const path of paths) {
    const storedPath = resolveStoredPath(fileStore, path);
    if (await fileStore.hasFile(storedPath)) {
      existingFiles.push({ path, sizeBytes: await fileStore.getFileSize(storedPath) });
    } else {
      missingPaths.push(path);
    }
  }
  return { existingFiles, missingPaths };
}

/** Reads every row and copies the files that they reference to `stagingDirectory`. */
async function stageSnapshot(
  { database, fileStore, clock }: Dependencies,
  stagingDirectory: string,
  onProgress: ProgressListener,
): Promise<BackupDocument> {
  const createdAt = clock.getCurrentTime().toISOString();
  const tables = await database.runRead(readDataset);
  const paths = listDatasetPaths(tables);
  const { existingFiles, missingPaths } = await measureStoredFiles(fileStore, paths);
  assertEntryCount(existingFiles.length + 1);
  // The staged copies and the archive exist at the same time.
  await assertFreeSpace(fileStore, 2 * sumFileSizes(existingFiles));

  const files: ManifestFile[] = [];
  for (const file of existingFiles) {
    onProgress({ stage: 'copying', fraction: files.length / existingFiles.length });
    const stagedPath = `${stagingDirectory}/${file.path}`;
    await fileStore.copyFile(resolveStoredPath(fileStore, file.path), stagedPath);
    files.push({ ...file, sha256: await fileStore.hashFile(stagedPath) });
  }
  const manifest = { files, missingPaths };
  return { format: BACKUP_FORMAT, schemaVersion: SCHEMA_VERSION, createdAt, manifest, tables };
}

async function stageDocument(
  fileStore: FileStore,
  stagingDirectory: string,
  backupDocument: BackupDocument,
): Promise<SizedFile> {
  const stagedPath = `${stagingDirectory}/${DOCUMENT_FILE_NAME}`;
  await fileStore.writeText(stagedPath, JSON.stringify(backupDocument));
  const sizeBytes = await fileStore.getFileSize(stagedPath);
  assertDocumentSize(sizeBytes);
  // Reading the file back validates exactly what a restore will read.
  parseBackupDocument(await fileStore.readText(stagedPath));
  return { path: DOCUMENT_FILE_NAME, sizeBytes };
}

function assertListing(entries: readonly ZipEntry[], expectedFiles: readonly SizedFile[]): void {
  const files = entries.filter((entry) => !entry.isDirectory);
  const sizesByPath = new Map(files.map(({ path, sizeBytes }) => [path, sizeBytes]));
  const isComplete =
    files.length === expectedFiles.length &&
    expectedFiles.every(({ path, sizeBytes }) => sizesByPath.get(path) === sizeBytes);
  if (!isComplete) throw new UserFacingError(BACKUP_MESSAGES.incompleteExport);
}

/** Writes a verified archive at `zipPath`. The caller deletes `zipPath`, also after a failure. */
export async function createBackup(
  dependencies: Dependencies,
  zipPath: string,
  onProgress: ProgressListener,
): Promise<BackupDocument> {
  const { fileStore, zipArchiver, storedFileQueue } = dependencies;
  const stagingDirectory = createTemporaryPath(dependencies);
  try {
    onProgress({ stage: 'reading' });
    const backupDocument = await storedFileQueue.enqueueTask(() =>
      stageSnapshot(dependencies, stagingDirectory, onProgress),
    );
    onProgress({ stage: 'compressing' });
    const documentFile = await stageDocument(fileStore, stagingDirectory, backupDocument);
    const stagedFiles = [documentFile, ...backupDocument.manifest.files];
    await assertFreeSpace(fileStore, sumFileSizes(stagedFiles));
    await zipArchiver.createArchive(stagingDirectory, zipPath);
    assertListing(await zipArchiver.listEntries(zipPath), stagedFiles);
    return backupDocument;
  } finally {
    await deleteTemporaryPath(dependencies, stagingDirectory);
  }
}
