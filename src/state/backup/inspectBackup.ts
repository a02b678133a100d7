import { BACKUP_MESSAGES } from '../../utils/backup/backupMessages';
import type { ProgressListener } from '../../utils/backup/BackupProgress';
import { type BackupSummary, summarizeBackup } from '../../utils/backup/summarizeBackup';
import { getUserMessage, UserFacingError } from '../../utils/errors/UserFacingError';
import { readDataset } from '../database/repositories/backupRepository';
import { createTemporaryPath, deleteTemporaryPath } from '../files/temporaryFiles';
import type { Dependencies } from '../services/Dependencies';
import { extractBackup, type ExtractedBackup } from './extractBackup';

/** A validated backup. Pass it to `restoreBackup` or `discardBackup`, which delete its files. */
export type InspectedBackup = ExtractedBackup & {
  extractionDirectory: string;
  summary: BackupSummary;
};

/** Lets the user pick a backup and validates it, without changing data. Null when cancelled. */
export async function inspectBackup(
  dependencies: Dependencies,
  onProgress: ProgressListener,
): Promise<InspectedBackup | null> {
  const { database, documentPicker } = dependencies;
  const zipPath = createTemporaryPath(dependencies, '.zip');
  const extractionDirectory = createTemporaryPath(dependencies);
  try {
    const outcome = await documentPicker.importZipFile(zipPath).catch((cause: unknown) => {
      throw new UserFacingError(getUserMessage(cause, BACKUP_MESSAGES.importFailed), { cause });
    });
    if (outcome === 'cancelled') return null;
    const backup = await extractBackup(dependencies, zipPath, extractionDirectory, onProgress);
    const summary = summarizeBackup(await database.runRead(readDataset), backup.backupDocument);
    return { ...backup, extractionDirectory, summary };
  } catch (error) {
    await deleteTemporaryPath(dependencies, extractionDirectory);
    throw error;
  } finally {
    await deleteTemporaryPath(dependencies, zipPath);
  }
}

export function discardBackup(dependencies: Dependencies, backup: InspectedBackup): Promise<void> {
  // The queue defers the deletion until a running restore has moved its files.
  return dependencies.storedFileQueue.enqueueTask(() =>
    deleteTemporaryPath(dependencies, backup.extractionDirectory),
  );
}
