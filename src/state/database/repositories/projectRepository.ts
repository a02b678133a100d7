import type { ProjectSummary, QuoteTotal } from '../../../utils/projects/projectSummary';
import type { Executor } from '../createDatabase';
import { NEWEST_VERSION_FIRST } from './quoteRepository';

type SummaryRow = Omit<ProjectSummary, 'isSample' | 'latestQuote' | 'acceptedQuote'> & {
  isSample: number;
  latestTotal: string | null;
  latestCurrency: string | null;
  acceptedTotal: string | null;
  acceptedCurrency: string | null;
};

const SELECT_SUMMARIES = `
  SELECT projects.id, customerName, siteAddress, enclosureType, projects.status, isSample, updatedAt,
    coalesce(latest.quoteNo, '') AS quoteNo,
    latest.total AS latestTotal, latest.currency AS latestCurrency,
    accepted.total AS acceptedTotal, accepted.currency AS acceptedCurrency
  FROM projects
  LEFT JOIN quoteVersions AS latest ON latest.rowid = (
    SELECT rowid FROM quoteVersions WHERE projectId = projects.id ${NEWEST_VERSION_FIRST} LIMIT 1)
  LEFT JOIN quoteVersions AS accepted ON accepted.rowid = (
    SELECT rowid FROM quoteVersions WHERE projectId = projects.id AND status = 'accepted'
    ${NEWEST_VERSION_FIRST} LIMIT 1)
  ORDER BY updatedAt DESC`;

function toQuoteTotal(total: string | null, currency: string | null): QuoteTotal | null {
  return total === null || currency === null ? null : { total, currency };
}

/** Most recently edited first. It reads no panel rows and no quote snapshots. */
export async function listProjectSummaries(executor: Executor): Promise<ProjectSummary[]> {
  const rows = (await executor.executeStatement(SELECT_SUMMARIES)) as SummaryRow[];
  return rows.map(({ latestTotal, latestCurrency, acceptedTotal, acceptedCurrency, ...row }) => ({
    ...row,
    isSample: row.isSample === 1,
    latestQuote: toQuoteTotal(latestTotal, latestCurrency),
    acceptedQuote: toQuoteTotal(acceptedTotal, acceptedCurrency),
  }));
}
