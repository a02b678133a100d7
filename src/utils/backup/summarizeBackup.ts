import type { BackupDocument } from './backupFormat';
import type { Dataset } from './Dataset';
import { listProjectConflicts, type ProjectConflict } from './listProjectConflicts';
import { getMergeRefusal } from './mergeDatasets';
import { subtractRows } from './rowSets';

export type ContentCounts = {
  projectCount: number;
  panelCount: number;
  photoCount: number;
  quoteVersionCount: number;
  signatureCount: number;
  materialCount: number;
  savedChargeCount: number;
};

/** What the user needs in order to choose between replacing and merging. */
export type BackupSummary = {
  createdAt: string;
  businessName: string;
  backupCounts: ContentCounts;
  localCounts: ContentCounts;
  missingFileCount: number;
  /** The number of projects that only the backup has. */
  newProjectCount: number;
  /** The customers of the projects that only this phone has. */
  localOnlyCustomerNames: string[];
  conflicts: ProjectConflict[];
  mergeRefusal: string | null;
  /** The backup's currency, when it differs from this phone's. */
  newCurrency: string | null;
};

function countContents(dataset: Dataset): ContentCounts {
  return {
    projectCount: dataset.projects.length,
    panelCount: dataset.panels.length,
    photoCount: dataset.photos.length,
    quoteVersionCount: dataset.quoteVersions.length,
    signatureCount: dataset.acceptances.length,
    materialCount: dataset.materials.length,
    savedChargeCount: dataset.savedCharges.length,
  };
}

export function summarizeBackup(local: Dataset, backupDocument: BackupDocument): BackupSummary {
  const { createdAt, manifest, tables: backup } = backupDocument;
  const [{ name, currency }] = backup.business;
  const localOnlyProjects = subtractRows(local.projects, backup.projects);
  return {
    createdAt,
    businessName: name,
    backupCounts: countContents(backup),
    localCounts: countContents(local),
    missingFileCount: manifest.missingPaths.length,
    newProjectCount: subtractRows(backup.projects, local.projects).length,
    localOnlyCustomerNames: localOnlyProjects.map((project) => project.customerName),
    conflicts: listProjectConflicts(local, backup),
    mergeRefusal: getMergeRefusal(local, backup),
    newCurrency: currency === local.business[0].currency ? null : currency,
  };
}
