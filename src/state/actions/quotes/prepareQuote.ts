import { toCalendarDate, type CalendarDate } from '../../../utils/dates/calendarDate';
import { renderQuoteHtml, type QuoteContent } from '../../../utils/documents/renderQuoteHtml';
import type { QuoteSnapshot } from '../../../utils/model/quoteSnapshot';
import { buildQuoteSnapshot } from '../../../utils/quotes/buildQuoteSnapshot';
import type { QuoteIdentity } from '../../../utils/quotes/quoteNumber';
import type { Dependencies } from '../../services/Dependencies';
import { renderTemporaryPdf } from '../documents/renderTemporaryPdf';

/** A rendered quote that has consumed no number yet. */
export type PreparedQuote = QuoteIdentity & {
  /** The id that the version gets when it is saved. */
  id: string;
  projectId: string;
  snapshot: QuoteSnapshot;
  /** The caller deletes this file. */
  temporaryPdfPath: string;
};

export async function prepareQuote(
  dependencies: Dependencies,
  content: QuoteContent,
  validUntil: CalendarDate,
): Promise<PreparedQuote> {
  const issuedOn = toCalendarDate(dependencies.clock.getCurrentTime());
  const snapshot = buildQuoteSnapshot(content.job, { issuedOn, validUntil });
  const html = renderQuoteHtml(content, snapshot, dependencies.locale);
  return {
    ...content.identity,
    id: dependencies.createId(),
    projectId: content.job.project.id,
    snapshot,
    temporaryPdfPath: await renderTemporaryPdf(dependencies, html),
  };
}
