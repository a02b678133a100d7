import { assertProjectLimits } from '../../utils/backup/assertProjectLimits';
import { assertReferences } from '../../utils/backup/assertReferences';
import { BACKUP_MESSAGES } from '../../utils/backup/backupMessages';
import type { Dataset } from '../../utils/backup/Dataset';
import { UserFacingError } from '../../utils/errors/UserFacingError';
import { listTableRows } from '../database/repositories/backupRepository';

/** The distinct relative paths of the files that the rows of `dataset` reference. */
export function listDatasetPaths(dataset: Dataset): string[] {
  const paths = listTableRows(dataset).flatMap(({ table, rows }) =>
    table.fileColumns.flatMap((column) => rows.map((row) => row[column])),
  );
  return [...new Set(paths.filter((path) => typeof path === 'string'))];
}

export function assertUniqueKeys(listName: string, keys: readonly unknown[]): void {
  const visitedKeys = new Set<unknown>();
  for (const key of keys) {
    if (visitedKeys.has(key)) {
      throw new UserFacingError(BACKUP_MESSAGES.duplicateId(`${listName}: ${key}`));
    }
    visitedKeys.add(key);
  }
}

/** Checks the rules that span several rows. Each row must already match its schema. */
export function assertDatasetIntegrity(dataset: Dataset): void {
  for (const { table, rows } of listTableRows(dataset)) {
    const ids = rows.map((row) => row[table.primaryKey]);
    assertUniqueKeys(table.name, ids);
  }
  assertReferences(dataset);
  assertProjectLimits(dataset);
}
