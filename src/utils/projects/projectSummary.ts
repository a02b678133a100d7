import type { DecimalString } from '../decimal/DecimalString';
import type { Project, ProjectStatus } from '../model/project';

export type QuoteTotal = { total: DecimalString; currency: string };

export type ProjectSummary = Pick<
  Project,
  'id' | 'customerName' | 'siteAddress' | 'enclosureType' | 'status' | 'isSample' | 'updatedAt'
> & {
  quoteNo: string;
  latestQuote: QuoteTotal | null;
  acceptedQuote: QuoteTotal | null;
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
  return projects.filter(({ status, customerName, siteAddress, quoteNo }) => {
    if (statusFilter !== 'all' && status !== statusFilter) return false;
    if (words.length === 0) return true;
    const projectText = normalizeSearchText(`${customerName} ${siteAddress} ${quoteNo}`);
    return words.every((word) => projectText.includes(word));
  });
}
