import type { ProjectStatus } from '../model/project';
import type { QuoteVersion } from '../model/quoteVersion';
import { getStatusAfterQuoteMarked, getStatusAfterQuoteSaved } from '../quotes/projectStatus';
import type { QuoteRows } from './Dataset';
import { indexById, subtractRows, unionRows } from './rowSets';

/** The ids of the versions that have a signature in `rows` which `otherRows` lacks. */
function listExclusivelySignedIds(rows: QuoteRows, otherRows: QuoteRows): string[] {
  return subtractRows(rows.acceptances, otherRows.acceptances).map((row) => row.quoteVersionId);
}

/**
 * The union of one project's quotes. A version on both sides keeps the status of the `chosen`
 * side, unless that is still draft or only the `other` side has a new signature for it.
 */
export function mergeQuoteRows(chosen: QuoteRows, other: QuoteRows): QuoteRows {
  const chosenSignedIds = listExclusivelySignedIds(chosen, other);
  const otherSignedIds = listExclusivelySignedIds(other, chosen);
  const otherVersionsById = indexById(other.quoteVersions);

  function selectVersion(version: QuoteVersion): QuoteVersion {
    const otherVersion = otherVersionsById.get(version.id);
    if (!otherVersion || chosenSignedIds.includes(version.id)) return version;
    if (otherSignedIds.includes(version.id)) return otherVersion;
    return version.status === 'draft' && otherVersion.status !== 'draft' ? otherVersion : version;
  }

  return {
    quoteVersions: unionRows(chosen.quoteVersions.map(selectVersion), other.quoteVersions),
    acceptances: unionRows(chosen.acceptances, other.acceptances),
  };
}

/** The project's status as if the versions that the merge changed had been saved and marked. */
export function getStatusAfterMerge(
  chosenStatus: ProjectStatus,
  chosenVersions: readonly QuoteVersion[],
  mergedVersions: readonly QuoteVersion[],
): ProjectStatus {
  const chosenVersionsById = indexById(chosenVersions);
  const newestFirst = [...mergedVersions].sort(
    (first, second) =>
      second.version - first.version || Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  let status = chosenStatus;
  for (const version of newestFirst.toReversed()) {
    const chosenVersion = chosenVersionsById.get(version.id);
    if (!chosenVersion && version === newestFirst[0]) status = getStatusAfterQuoteSaved(status);
    if (chosenVersion?.status !== version.status) {
      status = getStatusAfterQuoteMarked(status, version, newestFirst);
    }
  }
  return status;
}
