import { MAX_PANEL_COUNT, MAX_QUOTE_OPTION_COUNT } from '../model/limits';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_ENTRY_COUNT, MAX_DOCUMENT_BYTES } from './backupFormat';

const CHOOSE_BACKUP = 'Choose a file whose name starts with CageTally-backup.';

function formatInteger(value: number): string {
  return value.toLocaleString('en-US');
}

function formatMegabytes(byteCount: number): string {
  return `${formatInteger(Math.ceil(byteCount / BYTES_PER_MEGABYTE))} MB`;
}

/** The reasons for refusing an export or a restore, as the user reads them. */
export const BACKUP_MESSAGES = {
  importFailed:
    'The file could not be copied to this phone. Free up storage space, or download the file first if it is in a cloud drive, then try again.',
  empty: `This file is empty. ${CHOOSE_BACKUP}`,
  notZip: `This is not a zip file. ${CHOOSE_BACKUP}`,
  truncated: 'This file is incomplete or damaged. Copy or download the backup again.',
  otherApp: `This zip file is not a CageTally backup. ${CHOOSE_BACKUP}`,
  severalBackups: 'This zip file holds more than one backup. Zip only the one you need.',
  newerSchema:
    'This backup was made by a newer version of CageTally. Update the app to restore it.',
  unsafePath: 'This zip file is not safe to open: it would put files outside the backup.',
  invalidJson: 'The job data in this backup is damaged and cannot be read. Try another backup.',
  incompleteExport: 'The backup file came out incomplete. Free up storage space and try again.',
  noShareTarget: 'No share or print target available. Use Save backup instead.',
  tooManyEntries: `A backup holds up to ${formatInteger(MAX_BACKUP_ENTRY_COUNT)} files, and this one has more.`,
  documentTooLarge: `A backup holds up to ${formatMegabytes(MAX_DOCUMENT_BYTES)} of job data, not counting photos and PDFs, and this one has more.`,
  tooManyPanels: (customerName: string): string =>
    `A project holds up to ${formatInteger(MAX_PANEL_COUNT)} panels, and “${customerName}” in this backup has more.`,
  tooManyOptions: (customerName: string): string =>
    `A quote holds up to ${MAX_QUOTE_OPTION_COUNT} options, and “${customerName}” in this backup has more.`,
  invalidValue: (location: string): string =>
    `This backup has a value that is not valid (${location}).`,
  duplicateId: (location: string): string => `This backup lists the same item twice (${location}).`,
  brokenReference: (location: string): string =>
    `This backup refers to an item that it does not hold (${location}).`,
  missingFile: (path: string): string =>
    `A photo or PDF is missing from this backup (${path}). Try another copy of the backup.`,
  alteredFile: (path: string): string =>
    `A photo or PDF in this backup was changed or damaged (${path}). Try another copy of the backup.`,
  insufficientStorage: (requiredBytes: number, freeBytes: number): string =>
    `There is not enough storage space: this needs ${formatMegabytes(requiredBytes)}. Free up ${formatMegabytes(requiredBytes - freeBytes)} and try again.`,
  currencyMismatch: (backupCurrency: string, localCurrency: string): string =>
    `This backup’s prices are in ${backupCurrency} and this phone’s are in ${localCurrency}, so they cannot be merged.`,
};
