import type { ManifestFile } from '../../utils/backup/backupFormat';
import type { ProgressListener } from '../../utils/backup/BackupProgress';
import type { Dataset } from '../../utils/backup/Dataset';
import { listTableRows } from '../database/repositories/backupRepository';
import { resolveStoredPath } from '../files/storedFiles';
import type { Services } from '../services/Services';
import type { ExtractedBackup } from './extractBackup';

const FILE_ID_PATTERN = /[^/.]+(?=\.)/;

/** Resolves with the relative path that holds the file's bytes afterwards. */
async function storeBackupFile(
  { fileStore, createId }: Services,
  contentDirectory: string,
  { path, sha256 }: ManifestFile,
): Promise<string> {
  const localPath = resolveStoredPath(fileStore, path);
  const isPathUsed = await fileStore.hasFile(localPath);
  if (isPathUsed && (await fileStore.hashFile(localPath)) === sha256) return path;

  // A local row can reference the existing file until the commit, so it is never overwritten.
  const targetPath = isPathUsed ? path.replace(FILE_ID_PATTERN, createId()) : path;
  await fileStore.moveFile(`${contentDirectory}/${path}`, resolveStoredPath(fileStore, targetPath));
  return targetPath;
}

function replacePaths(dataset: Dataset, newPaths: ReadonlyMap<unknown, string>): Dataset {
  const tableEntries = listTableRows(dataset).map(({ table, rows }) => {
    let updatedRows = rows;
    for (const column of table.fileColumns) {
      updatedRows = updatedRows.map((row) =>
        newPaths.has(row[column]) ? { ...row, [column]: newPaths.get(row[column]) } : row,
      );
    }
    return [table.name, updatedRows];
  });
  return Object.fromEntries(tableEntries);
}

/**
 * Moves the backup's files into the private directory, and resolves with its rows, which then
 * reference the stored paths. Call in `changeStoredFiles`.
 */
export async function storeBackupFiles(
  services: Services,
  { backupDocument, contentDirectory }: ExtractedBackup,
  onProgress: ProgressListener,
): Promise<Dataset> {
  const { files } = backupDocument.manifest;
  const newPaths = new Map<string, string>();
  for (const [index, file] of files.entries()) {
    onProgress({ stage: 'copying', fraction: index / files.length });
    const storedPath = await storeBackupFile(services, contentDirectory, file);
    if (storedPath !== file.path) newPaths.set(file.path, storedPath);
  }
  return replacePaths(backupDocument.tables, newPaths);
}
