import { UserFacingError } from '../errors/UserFacingError';
import { DOCUMENT_FILE_NAME, MAX_BACKUP_ENTRY_COUNT, MAX_DOCUMENT_BYTES } from './backupFormat';
import { BACKUP_MESSAGES } from './backupMessages';

export type SizedFile = { path: string; sizeBytes: number };

/** Matches an absolute path, a drive letter or a `..` segment, with either separator. */
const UNSAFE_PATH_PATTERN = /^[\\/]|^[A-Za-z]:|(^|[\\/])\.\.([\\/]|$)/;
const FINDER_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\.DS_Store$)/;

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_BACKUP_ENTRY_COUNT) {
    throw new UserFacingError(BACKUP_MESSAGES.tooManyEntries);
  }
}

export function assertDocumentSize(sizeBytes: number): void {
  if (sizeBytes > MAX_DOCUMENT_BYTES) throw new UserFacingError(BACKUP_MESSAGES.documentTooLarge);
}

export function sumFileSizes(files: readonly SizedFile[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

/**
 * Validates an archive's listing and returns its `database.json` entry, which is inside a
 * wrapping directory when the backup was extracted and compressed again.
 */
export function getDocumentEntry(
  entries: readonly (SizedFile & { isDirectory: boolean })[],
): SizedFile {
  if (entries.some(({ path }) => UNSAFE_PATH_PATTERN.test(path))) {
    throw new UserFacingError(BACKUP_MESSAGES.unsafePath);
  }
  const files = entries.filter(
    ({ path, isDirectory }) => !isDirectory && !FINDER_METADATA_PATTERN.test(path),
  );
  if (files.length === 0) throw new UserFacingError(BACKUP_MESSAGES.empty);
  assertEntryCount(files.length);

  const [documentEntry, secondDocumentEntry] = files.filter(
    ({ path }) => path.split('/').at(-1) === DOCUMENT_FILE_NAME,
  );
  if (!documentEntry) throw new UserFacingError(BACKUP_MESSAGES.otherApp);
  if (secondDocumentEntry) throw new UserFacingError(BACKUP_MESSAGES.severalBackups);
  assertDocumentSize(documentEntry.sizeBytes);
  return documentEntry;
}
