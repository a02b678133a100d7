import type { ProgressListener } from '../../utils/backup/BackupProgress';
import type { Dataset } from '../../utils/backup/Dataset';
import { type MergeChoices, mergeDatasets } from '../../utils/backup/mergeDatasets';
import { listDuplicateQuoteNos, raiseNextQuoteNo } from '../../utils/backup/quoteNumbers';
import type { Executor } from '../database/createDatabase';
import {
  readDataset,
  replaceDataset,
  updateDataset,
} from '../database/repositories/backupRepository';
import { getBusiness } from '../database/repositories/businessRepository';
import { changeStoredFiles } from '../files/storedFiles';
import type { Dependencies } from '../services/Dependencies';
import { assertDatasetIntegrity } from './datasetIntegrity';
import { discardBackup, type InspectedBackup } from './inspectBackup';
import { storeBackupFiles } from './storeBackupFiles';

export type RestoreStrategy = { mode: 'replace' } | { mode: 'merge'; choices: MergeChoices };

export type RestoreResult = { projectCount: number; duplicateQuoteNos: string[] };

/** Resolves with the rows that the database holds afterwards. */
async function writeBackupRows(
  executor: Executor,
  backup: Dataset,
  strategy: RestoreStrategy,
): Promise<Dataset> {
  const localBusiness = await getBusiness(executor);
  const nextQuoteNo = Math.max(localBusiness.nextQuoteNo, backup.business[0].nextQuoteNo);
  if (strategy.mode === 'replace') {
    const replacement = raiseNextQuoteNo(backup, nextQuoteNo);
    await replaceDataset(executor, replacement);
    return replacement;
  }

  const local = await readDataset(executor);
  const merged = raiseNextQuoteNo(mergeDatasets(local, backup, strategy.choices), nextQuoteNo);
  // Both sides are valid alone, but they could use one id in two different projects.
  assertDatasetIntegrity(merged);
  await updateDataset(executor, local, merged);
  return merged;
}

/** Consumes `backup`, also when it fails: another attempt starts with `inspectBackup`. */
export async function restoreBackup(
  dependencies: Dependencies,
  backup: InspectedBackup,
  strategy: RestoreStrategy,
  onProgress: ProgressListener,
): Promise<RestoreResult> {
  try {
    return await changeStoredFiles(dependencies, async () => {
      const backupDataset = await storeBackupFiles(dependencies, backup, onProgress);
      onProgress({ stage: 'writing' });
      return dependencies.database.runTransaction(async (executor) => {
        const dataset = await writeBackupRows(executor, backupDataset, strategy);
        return {
          projectCount: dataset.projects.length,
          duplicateQuoteNos: listDuplicateQuoteNos(dataset.quoteVersions),
        };
      });
    });
  } finally {
    await discardBackup(dependencies, backup);
  }
}
