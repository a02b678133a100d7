import { z } from 'zod';
import {
  type BackupDocument,
  backupHeaderSchema,
  backupMetadataSchema,
} from '../../utils/backup/backupFormat';
import { BACKUP_MESSAGES } from '../../utils/backup/backupMessages';
import { UserFacingError } from '../../utils/errors/UserFacingError';
import { SCHEMA_VERSION } from '../database/migrateDatabase';
import { tables } from '../database/tables';
import { assertDatasetIntegrity, assertUniqueKeys, listDatasetPaths } from './datasetIntegrity';

const tablesSchema = z
  .object(
    Object.fromEntries(Object.values(tables).map(({ name, schema }) => [name, z.array(schema)])),
  )
  .extend({ business: z.tuple([tables.business.schema]) });

const documentSchema: z.ZodType = backupMetadataSchema.extend({ tables: tablesSchema });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new UserFacingError(BACKUP_MESSAGES.invalidJson, { cause });
  }
}

function assertManifestComplete({ manifest, tables: dataset }: BackupDocument): void {
  const declaredPaths = [...manifest.files.map((file) => file.path), ...manifest.missingPaths];
  assertUniqueKeys('manifest', declaredPaths);
  const declaredPathSet = new Set(declaredPaths);
  const undeclaredPath = listDatasetPaths(dataset).find((path) => !declaredPathSet.has(path));
  if (undeclaredPath) throw new UserFacingError(BACKUP_MESSAGES.missingFile(undeclaredPath));
}

/** Validates the text of `database.json`. Export and restore both use it. */
export function parseBackupDocument(text: string): BackupDocument {
  const json = parseJson(text);
  const header = backupHeaderSchema.safeParse(json).data;
  if (!header) throw new UserFacingError(BACKUP_MESSAGES.otherApp);
  if (header.schemaVersion > SCHEMA_VERSION) throw new UserFacingError(BACKUP_MESSAGES.newerSchema);

  const result = documentSchema.safeParse(json);
  const issue = result.error?.issues[0];
  if (issue) {
    throw new UserFacingError(
      BACKUP_MESSAGES.invalidValue(`${issue.path.join('.')}: ${issue.message}`),
    );
  }
  const backupDocument = result.data as BackupDocument;
  assertDatasetIntegrity(backupDocument.tables);
  assertManifestComplete(backupDocument);
  return backupDocument;
}
