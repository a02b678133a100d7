import { z } from 'zod';
import { timestampSchema } from '../model/fields';
import { createStoredPathSchema, STORED_FILE_DIRECTORIES } from '../model/storedFile';
import type { Dataset } from './Dataset';

export const BACKUP_FORMAT = 'cagetally-backup';
export const DOCUMENT_FILE_NAME = 'database.json';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_BACKUP_ENTRY_COUNT = 100_000;
export const MAX_DOCUMENT_BYTES = 200 * BYTES_PER_MEGABYTE;

const storedPathSchema = z.union(STORED_FILE_DIRECTORIES.map(createStoredPathSchema));

const manifestFileSchema = z.object({
  path: storedPathSchema,
  sizeBytes: z.int().nonnegative(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

/** The fields that every schema version keeps, so that an older app recognizes a newer backup. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.int().positive(),
});

export const backupMetadataSchema = backupHeaderSchema.extend({
  createdAt: timestampSchema,
  manifest: z.object({
    files: z.array(manifestFileSchema),
    /** Paths that a row references, but that had no file at export. */
    missingPaths: z.array(storedPathSchema),
  }),
});

export type ManifestFile = z.infer<typeof manifestFileSchema>;

/** The contents of `database.json`. */
export type BackupDocument = z.infer<typeof backupMetadataSchema> & { tables: Dataset };
