import { BACKUP_MESSAGES } from '../../utils/backup/backupMessages';
import { UserFacingError } from '../../utils/errors/UserFacingError';
import type { FileStore } from '../services/FileStore';

/** Passes when the system does not report its free space. */
export async function assertFreeSpace(fileStore: FileStore, requiredBytes: number): Promise<void> {
  const freeBytes = await fileStore.getFreeBytes();
  if (freeBytes !== null && freeBytes < requiredBytes) {
    throw new UserFacingError(BACKUP_MESSAGES.insufficientStorage(requiredBytes, freeBytes));
  }
}
