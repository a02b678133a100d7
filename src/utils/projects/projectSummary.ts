import type { Project, ProjectStatus } from '../model/project';
import type { QuoteVersion } from '../model/quoteVersion';

type QuoteSummary = Pick<QuoteVersion, 'quoteNo' | 'total' | 'currency'>;

export type ProjectSummary = Pick<
  Project,
  'id' | 'customerName' | 'siteAddress' | 'enclosureType' | 'status' | 'isSample' | 'updatedAt'
> & {
  latestQuote: QuoteSummary | null;
  acceptedQuote: QuoteSummary | null;
};

export type StatusFilter = ProjectStatus | 'all';

/** Ignores letter case, accents and the typographic quotes that phone keyboards insert. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’"“”]/g, '')
    .toLowerCase();
}

/** Every word of `searchText` must occur in the customer name, address or quote number. */
export function filterProjects(
  projects: ProjectSummary[],
  searchText: string,
  statusFilter: StatusFilter,
): ProjectSummary[] {
  const words = normalizeSearchText(searchText)
    .split(/[\s,]+/)
    .filter(Boolean);
  return projects.filter(({ status, customerName, siteAddress, latestQuote }) => {
    if (statusFilter !== 'all' && status !== statusFilter) return false;
    if (words.length === 0) return true;
    const projectText = normalizeSearchText(
      `${customerName} ${siteAddress} ${latestQuote?.quoteNo ?? ''}`,
    );
    return words.every((word) => projectText.includes(word));
  });
}
