import type { Job } from '../model/job';
import type { QuoteVersion } from '../model/quoteVersion';

export type QuoteIdentity = Pick<QuoteVersion, 'quoteNo' | 'version'>;

const SAMPLE_QUOTE_NO = 'SAMPLE';
const QUOTE_NO_PREFIX = 'Q-';

export function formatQuoteNo(sequenceNumber: number): string {
  return QUOTE_NO_PREFIX + String(sequenceNumber).padStart(4, '0');
}

/** The sample's number is outside the sequence and gives 0. */
export function parseQuoteNo(quoteNo: string): number {
  return quoteNo === SAMPLE_QUOTE_NO ? 0 : Number(quoteNo.slice(QUOTE_NO_PREFIX.length));
}

/** `savedVersions` holds the project's versions, newest first. */
export function getNextQuoteIdentity(
  { project, business }: Pick<Job, 'project' | 'business'>,
  savedVersions: readonly QuoteIdentity[],
): QuoteIdentity {
  const latestVersion = savedVersions[0];
  if (latestVersion) return { quoteNo: latestVersion.quoteNo, version: latestVersion.version + 1 };
  const quoteNo = project.isSample ? SAMPLE_QUOTE_NO : formatQuoteNo(business.nextQuoteNo);
  return { quoteNo, version: 1 };
}

/** `Q-0012 v2`. */
export function formatQuoteIdentity({ quoteNo, version }: QuoteIdentity): string {
  return `${quoteNo} v${version}`;
}
