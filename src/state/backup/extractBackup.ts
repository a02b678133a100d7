import { getDocumentEntry, sumFileSizes } from '../../utils/backup/archiveLayout';
import {
  type BackupDocument,
  BYTES_PER_MEGABYTE,
  type ManifestFile,
} from '../../utils/backup/backupFormat';
import { BACKUP_MESSAGES } from '../../utils/backup/backupMessages';
import type { ProgressListener } from '../../utils/backup/BackupProgress';
import { UserFacingError } from '../../utils/errors/UserFacingError';
import type { FileStore } from '../services/FileStore';
import type { Services } from '../services/Services';
import type { ZipEntry } from '../services/ZipArchiver';
import { assertFreeSpace } from './assertFreeSpace';
import { parseBackupDocument } from './parseBackupDocument';

/** The first three bytes of a zip file, `PK\x03`. */
const ZIP_SIGNATURE_BASE64 = 'UEsD';
// readBase64 loads a whole file, so a larger unreadable file is assumed to be a truncated archive.
const MAX_SIGNATURE_CHECK_BYTES = 20 * BYTES_PER_MEGABYTE;

/** `contentDirectory` holds `database.json` and the manifest's files. */
export type ExtractedBackup = { backupDocument: BackupDocument; contentDirectory: string };

async function listArchiveEntries(
  { fileStore, zipArchiver }: Services,
  zipPath: string,
): Promise<ZipEntry[]> {
  const sizeBytes = await fileStore.getFileSize(zipPath);
  if (sizeBytes === 0) throw new UserFacingError(BACKUP_MESSAGES.empty);
  try {
    return await zipArchiver.listEntries(zipPath);
  } catch (cause) {
    const isZip =
      sizeBytes > MAX_SIGNATURE_CHECK_BYTES ||
      (await fileStore.readBase64(zipPath)).startsWith(ZIP_SIGNATURE_BASE64);
    const message = isZip ? BACKUP_MESSAGES.truncated : BACKUP_MESSAGES.notZip;
    throw new UserFacingError(message, { cause });
  }
}

async function verifyFile(
  fileStore: FileStore,
  contentDirectory: string,
  { path, sizeBytes, sha256 }: ManifestFile,
): Promise<void> {
  const extractedPath = `${contentDirectory}/${path}`;
  if (!(await fileStore.hasFile(extractedPath))) {
    throw new UserFacingError(BACKUP_MESSAGES.missingFile(path));
  }
  const isIntact =
    (await fileStore.getFileSize(extractedPath)) === sizeBytes &&
    (await fileStore.hashFile(extractedPath)) === sha256;
  if (!isIntact) throw new UserFacingError(BACKUP_MESSAGES.alteredFile(path));
}

/** Extracts `zipPath` and validates its listing, rows and files. */
export async function extractBackup(
  services: Services,
  zipPath: string,
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<ExtractedBackup> {
  const { fileStore, zipArchiver } = services;
  onProgress({ stage: 'extracting' });
  const entries = await listArchiveEntries(services, zipPath);
  const documentEntry = getDocumentEntry(entries);
  // Extracted files are moved, not copied. SQLite writes the rows and a rollback journal.
  await assertFreeSpace(fileStore, sumFileSizes(entries) + 2 * documentEntry.sizeBytes);

  await zipArchiver.extractArchive(zipPath, outputDirectory).catch((cause: unknown) => {
    throw new UserFacingError(BACKUP_MESSAGES.truncated, { cause });
  });
  const documentPath = `${outputDirectory}/${documentEntry.path}`;
  const isDocumentComplete =
    (await fileStore.hasFile(documentPath)) &&
    (await fileStore.getFileSize(documentPath)) === documentEntry.sizeBytes;
  if (!isDocumentComplete) throw new UserFacingError(BACKUP_MESSAGES.truncated);

  const backupDocument = parseBackupDocument(await fileStore.readText(documentPath));
  const contentDirectory = documentPath.slice(0, documentPath.lastIndexOf('/'));
  const { files } = backupDocument.manifest;
  for (const [index, file] of files.entries()) {
    onProgress({ stage: 'verifying', fraction: index / files.length });
    await verifyFile(fileStore, contentDirectory, file);
  }
  return { backupDocument, contentDirectory };
}
