import { UserFacingError } from '../errors/UserFacingError';
import { BACKUP_MESSAGES } from './backupMessages';
import type { Dataset } from './Dataset';
import { groupRowsByProject, type ProjectGroup } from './groupRowsByProject';
import { listProjectConflicts, type MergeSide } from './listProjectConflicts';
import { mergeBusiness } from './mergeBusiness';
import { getStatusAfterMerge, mergeQuoteRows } from './mergeQuotes';
import { indexById, unionRows } from './rowSets';

/** The side to keep, by project id. A conflict without an entry keeps its newer side. */
export type MergeChoices = ReadonlyMap<string, MergeSide>;

/** The message that explains why `backup` cannot be merged into `local`, or null when it can. */
export function getMergeRefusal(local: Dataset, backup: Dataset): string | null {
  const localCurrency = local.business[0].currency;
  const backupCurrency = backup.business[0].currency;
  const hasLocalPrices = local.projects.length > 0 || local.materials.length > 0;
  return hasLocalPrices && localCurrency !== backupCurrency
    ? BACKUP_MESSAGES.currencyMismatch(backupCurrency, localCurrency)
    : null;
}

/** Files are immutable, so a row that is on both sides keeps the files that it has locally. */
function applyLocalPaths(local: Dataset, backup: Dataset): Dataset {
  const photosById = indexById(local.photos);
  const versionsById = indexById(local.quoteVersions);
  const acceptancesById = indexById(local.acceptances);
  return {
    ...backup,
    photos: backup.photos.map((photo) => {
      const { filePath, thumbnailPath } = photosById.get(photo.id) ?? photo;
      return { ...photo, filePath, thumbnailPath };
    }),
    quoteVersions: backup.quoteVersions.map((version) => {
      const { pdfPath } = versionsById.get(version.id) ?? version;
      return { ...version, pdfPath };
    }),
    acceptances: backup.acceptances.map((acceptance) => {
      const { pdfPath } = acceptancesById.get(acceptance.id) ?? acceptance;
      return { ...acceptance, pdfPath };
    }),
  };
}

function mergeProject(chosen: ProjectGroup, other: ProjectGroup): ProjectGroup {
  const quotes = mergeQuoteRows(chosen.quotes, other.quotes);
  const status = getStatusAfterMerge(
    chosen.project.status,
    chosen.quotes.quoteVersions,
    quotes.quoteVersions,
  );
  const project = { ...chosen.project, status };
  return { project, rows: { ...chosen.rows, projects: [project] }, quotes };
}

function mergeProjects(local: Dataset, backup: Dataset, choices: MergeChoices): ProjectGroup[] {
  const chosenSides = new Map(
    listProjectConflicts(local, backup).map(({ projectId, newerSide }) => [
      projectId,
      choices.get(projectId) ?? newerSide,
    ]),
  );
  const groups = groupRowsByProject(local);
  for (const [projectId, backupGroup] of groupRowsByProject(backup)) {
    const localGroup = groups.get(projectId);
    if (!localGroup) {
      groups.set(projectId, backupGroup);
    } else if (chosenSides.get(projectId) === 'backup') {
      groups.set(projectId, mergeProject(backupGroup, localGroup));
    } else {
      groups.set(projectId, mergeProject(localGroup, backupGroup));
    }
  }
  return [...groups.values()];
}

/** Takes each project whole from one side, because a merge by row would restore deleted panels. */
export function mergeDatasets(local: Dataset, backup: Dataset, choices: MergeChoices): Dataset {
  const refusal = getMergeRefusal(local, backup);
  if (refusal) throw new UserFacingError(refusal);

  const groups = mergeProjects(local, applyLocalPaths(local, backup), choices);
  return {
    business: [mergeBusiness(local, backup.business[0])],
    materials: unionRows(local.materials, backup.materials),
    savedCharges: unionRows(local.savedCharges, backup.savedCharges),
    projects: groups.flatMap(({ rows }) => rows.projects),
    estimates: groups.flatMap(({ rows }) => rows.estimates),
    sections: groups.flatMap(({ rows }) => rows.sections),
    panels: groups.flatMap(({ rows }) => rows.panels),
    photos: groups.flatMap(({ rows }) => rows.photos),
    jobCharges: groups.flatMap(({ rows }) => rows.jobCharges),
    quoteOptions: groups.flatMap(({ rows }) => rows.quoteOptions),
    quoteVersions: groups.flatMap(({ quotes }) => quotes.quoteVersions),
    acceptances: groups.flatMap(({ quotes }) => quotes.acceptances),
  };
}
