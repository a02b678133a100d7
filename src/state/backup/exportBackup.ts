import { lightFormat } from 'date-fns/lightFormat';
import { BACKUP_MESSAGES } from '../../utils/backup/backupMessages';
import type { ProgressListener } from '../../utils/backup/BackupProgress';
import { UserFacingError } from '../../utils/errors/UserFacingError';
import { deleteTemporaryPath } from '../files/temporaryFiles';
import type { Dependencies } from '../services/Dependencies';
import type { DialogOutcome } from '../services/documentServices';
import { recordBackupTime } from './backupStatus';
import { createBackup } from './createBackup';

const ZIP_MIME_TYPE = 'application/zip';

export type ExportResult = { outcome: DialogOutcome; missingFileCount: number };

function getExportDirectory({ fileStore }: Dependencies): string {
  return `${fileStore.temporaryDirectory}/backup-export`;
}

/** Deletes the previous export and returns the path for a new one. */
async function prepareExportPath(dependencies: Dependencies): Promise<string> {
  const exportDirectory = getExportDirectory(dependencies);
  await dependencies.fileStore.deletePath(exportDirectory);
  const timestamp = lightFormat(dependencies.clock.getCurrentTime(), 'yyyy-MM-dd-HHmm');
  return `${exportDirectory}/CageTally-backup-${timestamp}.zip`;
}

/** Saves a backup where the user picks. Only a completed save sets the last backup date. */
export async function saveBackup(
  dependencies: Dependencies,
  onProgress: ProgressListener,
): Promise<ExportResult> {
  const path = await prepareExportPath(dependencies);
  try {
    const { createdAt, manifest } = await createBackup(dependencies, path, onProgress);
    const outcome = await dependencies.documentPicker.exportFile({ path, mimeType: ZIP_MIME_TYPE });
    if (outcome === 'completed') await recordBackupTime(dependencies, createdAt);
    return { outcome, missingFileCount: manifest.missingPaths.length };
  } finally {
    await deleteTemporaryPath(dependencies, getExportDirectory(dependencies));
  }
}

/**
 * On Android the receiving app reads the archive after `shareFile` resolves, so it stays until the
 * next export or launch.
 */
export async function shareBackup(
  dependencies: Dependencies,
  onProgress: ProgressListener,
): Promise<ExportResult> {
  const path = await prepareExportPath(dependencies);
  try {
    const { manifest } = await createBackup(dependencies, path, onProgress);
    const outcome = await dependencies.fileSharer
      .shareFile({ path, mimeType: ZIP_MIME_TYPE })
      .catch((cause: unknown) => {
        throw new UserFacingError(BACKUP_MESSAGES.noShareTarget, { cause });
      });
    return { outcome, missingFileCount: manifest.missingPaths.length };
  } catch (error) {
    await deleteTemporaryPath(dependencies, getExportDirectory(dependencies));
    throw error;
  }
}
