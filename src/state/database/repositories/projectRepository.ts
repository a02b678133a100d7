import type { ProjectSummary } from '../../../utils/projects/projectSummary';
import type { Executor } from '../createDatabase';
import { NEWEST_VERSION_FIRST } from './quoteRepository';

type SummaryRow = Omit<ProjectSummary, 'isSample' | 'latestQuote' | 'acceptedQuote'> & {
  isSample: number;
  latestQuote: string | null;
  acceptedQuote: string | null;
};

const SELECT_QUOTE_SUMMARY = `
  SELECT json_object('quoteNo', quoteNo, 'total', total, 'currency', currency)
  FROM quoteVersions WHERE projectId = projects.id`;

const SELECT_SUMMARIES = `
  SELECT id, customerName, siteAddress, enclosureType, status, isSample, updatedAt,
    (${SELECT_QUOTE_SUMMARY} ${NEWEST_VERSION_FIRST} LIMIT 1) AS latestQuote,
    (${SELECT_QUOTE_SUMMARY} AND status = 'accepted' ${NEWEST_VERSION_FIRST} LIMIT 1) AS acceptedQuote
  FROM projects ORDER BY updatedAt DESC`;

/** Most recently edited first. It reads no panel rows and no quote snapshots. */
export async function listProjectSummaries(executor: Executor): Promise<ProjectSummary[]> {
  const rows = (await executor.executeStatement(SELECT_SUMMARIES)) as SummaryRow[];
  return rows.map((row) => ({
    ...row,
    isSample: row.isSample === 1,
    latestQuote: JSON.parse(row.latestQuote ?? 'null'),
    acceptedQuote: JSON.parse(row.acceptedQuote ?? 'null'),
  }));
}
