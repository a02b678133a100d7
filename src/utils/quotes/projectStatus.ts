import type { ProjectStatus } from '../model/project';
import type { QuoteVersion } from '../model/quoteVersion';

type VersionStatus = Pick<QuoteVersion, 'id' | 'status'>;

export function getStatusAfterQuoteSaved(status: ProjectStatus): ProjectStatus {
  return status === 'draft' || status === 'lost' ? 'quoted' : status;
}

/** `versions` is newest first and already includes the new status of `changedVersion`. */
export function getStatusAfterQuoteMarked(
  status: ProjectStatus,
  changedVersion: VersionStatus,
  versions: readonly VersionStatus[],
): ProjectStatus {
  if (status === 'done') return status;
  if (changedVersion.status === 'accepted') return 'won';
  const isLatestDeclined =
    changedVersion.status === 'declined' && changedVersion.id === versions[0]?.id;
  const hasAcceptedVersion = versions.some((version) => version.status === 'accepted');
  return isLatestDeclined && !hasAcceptedVersion ? 'lost' : status;
}
