import type { QuoteStatus, QuoteVersion } from '../../../utils/model/quoteVersion';
import { getQuotedOption } from '../../../utils/quotes/getQuotedOption';
import { getStatusAfterQuoteMarked } from '../../../utils/quotes/projectStatus';
import type { Executor } from '../../database/createDatabase';
import { listQuoteVersions } from '../../database/repositories/quoteRepository';
import { getRow, updateRow } from '../../database/rows';
import { tables } from '../../database/tables';
import type { Dependencies } from '../../services/Dependencies';
import { runProjectTransaction } from '../projects/runProjectTransaction';

export type QuoteMark =
  { status: Exclude<QuoteStatus, 'accepted'> } | { status: 'accepted'; optionIndex: number };

/** Sets the version's status and total, and the project status that follows from them. */
export async function updateQuoteStatus(
  executor: Executor,
  quote: QuoteVersion,
  mark: QuoteMark,
): Promise<void> {
  const acceptedOptionIndex = mark.status === 'accepted' ? mark.optionIndex : null;
  const markedQuote = await updateRow(executor, tables.quoteVersions, quote.id, {
    status: mark.status,
    acceptedOptionIndex,
    total: getQuotedOption(quote.snapshot, acceptedOptionIndex ?? 0).totals.total,
  });

  const project = await getRow(executor, tables.projects, quote.projectId);
  const versions = await listQuoteVersions(executor, project.id);
  await updateRow(executor, tables.projects, project.id, {
    status: getStatusAfterQuoteMarked(project.status, markedQuote, versions),
  });
}

export function markQuote(
  dependencies: Dependencies,
  quote: QuoteVersion,
  mark: QuoteMark,
): Promise<void> {
  return runProjectTransaction(dependencies, quote.projectId, (executor) =>
    updateQuoteStatus(executor, quote, mark),
  );
}
